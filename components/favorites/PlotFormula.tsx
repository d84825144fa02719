import { type ReactNode, useMemo } from 'react';

import { describePlot } from '@/services/expression/describe';
import type { Plot } from '@/services/expression/expression';
import { plotPhrase } from '@/services/expression/plotPhrase';
import { layoutPhrase } from '@/services/formula/typeset/phrase';
import { truncated } from '@/services/formula/typeset/structures';

import { useIsParserReady } from '../formula/ParserProvider';
import { Typeset } from '../formula/Typeset';
import { Text } from '../ui/Text';

interface Props extends Plot {
  /** The room that it has. */
  width: number;
  size: number;
  smallestSize?: number;
  color: string;
}

/** Any plot's mathematics on one line: it shrinks while it stays legible, and is then cut. */
export function PlotFormula(props: Props): ReactNode {
  const { expression, compareWith, width, size, smallestSize = 14, color } = props;
  const isParserReady = useIsParserReady();
  const box = useMemo(() => {
    const phrase = isParserReady ? plotPhrase({ expression, compareWith }) : null;
    return phrase && truncated(layoutPhrase(phrase, 'inline'), width / smallestSize);
  }, [isParserReady, expression, compareWith, width, smallestSize]);

  if (box) return <Typeset box={box} size={size} color={color} />;
  return (
    <Text color={color} numberOfLines={1}>
      {isParserReady && describePlot({ expression, compareWith })}
    </Text>
  );
}
