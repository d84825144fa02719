import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { colors } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  color?: string;
  size?: number;
}

/** Decoration: the control around it carries the name. */
export function Icon({ name, color = colors.text, size = 22 }: Props): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} color={color} size={size} />;
}
