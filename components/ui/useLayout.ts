import { useWindowDimensions } from 'react-native';

export interface Layout {
  /** Controls stand in a column beside the plot, and tabs in a rail. */
  isWide: boolean;
  /** A tablet or laptop, either way up. */
  isLarge: boolean;
  /** A small phone, or any phone on its side. */
  isShort: boolean;
  /** Multiplies the strokes and labels of plots, so that they read from a projector. */
  inkScale: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isLarge = Math.min(width, height) >= 640;
  return {
    isWide: width > height && width >= 560,
    isLarge,
    isShort: height < 640,
    inkScale: isLarge ? 1.25 : 1,
  };
}
