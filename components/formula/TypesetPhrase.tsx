import { memo, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';

import type { FractionStyle } from '@/services/formula/typeset/layoutTree';
import { layoutPhrase, type Phrase, phraseText } from '@/services/formula/typeset/phrase';
import { centredOnAxis } from '@/services/formula/typeset/structures';

import { Typeset } from './Typeset';

interface Props {
  phrase: Phrase;
  fractions?: FractionStyle;
  /** Gives it equal room above and below its minus signs, so that neighbours in a row line up. */
  isCentred?: boolean;
  size?: number;
  color?: string;
  testID?: string;
}

const byText = (props: Props): object => ({ ...props, phrase: phraseText(props.phrase) });

/** A typeset phrase that screen readers can read. It is redrawn only when its text changes. */
export const TypesetPhrase = memo(
  function TypesetPhrase({ phrase, fractions, isCentred, ...typeset }: Props): ReactNode {
    const box = layoutPhrase(phrase, fractions);
    return (
      <Typeset box={isCentred ? centredOnAxis(box) : box} label={phraseText(phrase)} {...typeset} />
    );
  },
  (before, after) => shallow(byText(before), byText(after)),
);
