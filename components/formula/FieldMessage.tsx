import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FormulaError } from '@/services/formula/parse';
import { useIsTyping } from '@/stores/hooks';

import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { colors, space, withOpacity } from '../ui/theme';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useLayout } from '../ui/useLayout';

export interface FieldMessageProps {
  error: FormulaError | string | null;
  /** The text that a FormulaError's position points into. */
  typed?: string;
  /** One tap that puts it right. */
  offer?: { label: string; run(): void } | null;
  /** The empty line is kept only while the keyboard is up, and never on a short screen. */
  isCompact?: boolean;
}

const CONTEXT_CHARACTERS = 6;

/** The few characters around a fault, with the place itself marked. */
function Excerpt({ typed, position }: { typed: string; position: number }): ReactNode {
  const before = [...typed.slice(0, position)];
  const [culprit = '\u00A0\u00A0', ...after] = typed.slice(position);
  return (
    <Text variant="caption" color={colors.muted} numberOfLines={1} style={styles.excerpt}>
      {before.length > CONTEXT_CHARACTERS && '…'}
      {before.slice(-CONTEXT_CHARACTERS).join('')}
      <Text variant="caption" style={styles.culprit}>
        {culprit}
      </Text>
      {after.slice(0, CONTEXT_CHARACTERS).join('')}
      {after.length > CONTEXT_CHARACTERS && '…'}
    </Text>
  );
}

/** The line under a field or a row of fields. It keeps its height when empty, so nothing jumps. */
export function FieldMessage({
  error,
  typed = '',
  offer,
  isCompact,
}: FieldMessageProps): ReactNode {
  const { message, position } = typeof error === 'string' ? { message: error } : { ...error };
  const { isShort } = useLayout();
  const keepsRoom = (useIsTyping() && !isShort) || !isCompact;
  useAnnouncement(message);
  if (!keepsRoom && !error && !offer) return null;
  return (
    <Row style={styles.line}>
      <View role="alert" style={styles.message}>
        {message !== undefined && (
          <Text variant="caption" color={colors.red}>
            {message}
          </Text>
        )}
      </View>
      {position !== undefined && !offer && <Excerpt typed={typed} position={position} />}
      {offer && <Button label={offer.label} onPress={offer.run} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 22, paddingHorizontal: space.xs, paddingVertical: 2 },
  message: { flex: 1 },
  excerpt: { maxWidth: '40%' },
  culprit: { backgroundColor: withOpacity(colors.red, 0.35), textDecorationLine: 'underline' },
});
