import type { TextInputProps } from 'react-native';

import { withOpacity } from './theme';

/** iOS derives a translucent highlight from selectionColor; Android paints it as given. */
const HIGHLIGHT_OPACITY = process.env.EXPO_OS === 'android' ? 0.4 : 1;

/** TextInput props that tint the caret and selection with `color` and keep selected text legible. */
export function getSelectionColors(color: string): TextInputProps {
  return {
    selectionColor: withOpacity(color, HIGHLIGHT_OPACITY),
    selectionHandleColor: color,
    cursorColor: color,
  };
}
