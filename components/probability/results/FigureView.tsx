import { memo, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Figure } from '@/services/probability/summary';

import { Text } from '../../ui/Text';
import { colors, textStyles } from '../../ui/theme';

interface Props extends Figure {
  fontSize: number;
  color: string;
  /** Marks the screen's answer, which is announced when it changes. */
  isAnswer?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Screen readers pass over raised digits, so 10⁻⁹ becomes 10^-9. */
export function spoken(text: string): string {
  return text.replace(/[⁻⁰¹²³⁴-⁹]+/, (power) => `^${power.normalize('NFKC').replace('−', '-')}`);
}

function variantOfName(numberSize: number): keyof typeof textStyles {
  if (numberSize > textStyles.title.fontSize) return 'body';
  return numberSize > textStyles.body.fontSize ? 'caption' : 'tiny';
}

/** A number under its name. */
export const FigureView = memo(function FigureView(props: Props): ReactNode {
  const { name, text, fontSize, color, isAnswer, style } = props;
  const quiet = { variant: variantOfName(fontSize), color: colors.muted };
  const lineHeight = Math.round(1.3 * fontSize);
  return (
    <View style={style}>
      <Text {...quiet}>{name}</Text>
      {text === null ? (
        <Text {...quiet} style={{ lineHeight }}>
          {isAnswer ? 'Set a or b' : '–'}
        </Text>
      ) : (
        <Text
          {...(isAnswer && { testID: 'probability', role: 'status', 'aria-label': spoken(text) })}
          variant="title"
          color={color}
          style={{ fontSize, lineHeight }}
        >
          {text}
        </Text>
      )}
    </View>
  );
});
