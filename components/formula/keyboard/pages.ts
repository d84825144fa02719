import { range } from 'd3-array';

import type { KeyAction } from '@/services/formula/editing';
import { type FormulaKind, functionsOf, SYMBOLS_BY_KIND } from '@/services/formula/kinds';

import type { IconName } from '../../ui/Icon';

export type Page = 'main' | 'functions' | 'letters';

export interface KeyDefinition {
  face: string;
  /** Its name for screen readers, where the face will not do. */
  label?: string;
  icon?: IconName;
  look: 'digit' | 'sign' | 'word' | 'letter' | 'variable' | 'unusedVariable';
  action: KeyAction | { type: 'page'; page: Page };
}

function insert(look: KeyDefinition['look'], face: string, text = face): KeyDefinition {
  return { face, look, action: { type: 'insert', text } };
}

function call(name: string): KeyDefinition {
  return { face: name, look: 'word', action: { type: 'call', name } };
}

function turnTo(page: Page, face: string): KeyDefinition {
  return { face, look: 'word', action: { type: 'page', page } };
}

function control(face: string, icon: IconName, action: KeyAction): KeyDefinition {
  return { face, icon, look: 'sign', action };
}

const sign = (face: string, text?: string): KeyDefinition => insert('sign', face, text);
const digits = (faces: string): KeyDefinition[] => [...faces].map((face) => insert('digit', face));
const letters = (faces: string): KeyDefinition[] =>
  [...faces].map((face) => insert('letter', face));

const LEFT = control('Cursor left', 'chevron-left', { type: 'move', by: -1 });
const RIGHT = control('Cursor right', 'chevron-right', { type: 'move', by: 1 });
const BACKSPACE = control('Backspace', 'backspace-outline', { type: 'backspace' });
const ROOT: KeyDefinition = { ...call('√'), look: 'sign' };
const SQUARE: KeyDefinition = { ...insert('letter', 'a²', '^2'), label: 'Square' };
const TO_MAIN = turnTo('main', '123');
const TO_FUNCTIONS = turnTo('functions', 'more');
const TO_LETTERS = turnTo('letters', 'abc');

function mainPage(kind: FormulaKind): KeyDefinition[][] {
  const isComplex = kind === 'complex';
  const variable = (name: string): KeyDefinition =>
    insert(name in SYMBOLS_BY_KIND[kind] ? 'variable' : 'unusedVariable', name);
  const firstKeys = isComplex
    ? [variable('i'), sign('∠'), sign('°'), call('cis')]
    : [...'xyzi'].map(variable);
  return [
    [...firstKeys, sign('('), sign(')'), sign('^'), ROOT],
    [call('sin'), call('cos'), call('tan'), ...letters('π'), ...digits('789'), sign('÷', '/')],
    [call('ln'), call('log'), call('exp'), ...letters('e'), ...digits('456'), sign('×')],
    [
      call('abs'),
      sign('|'),
      isComplex ? call('conj') : sign('='),
      SQUARE,
      ...digits('123'),
      sign('−', '-'),
    ],
    [TO_FUNCTIONS, TO_LETTERS, LEFT, RIGHT, ...digits('0.'), BACKSPACE, sign('+')],
  ];
}

function functionsPage(kind: FormulaKind): KeyDefinition[][] {
  const onMainPage = new Set([
    'sqrt',
    ...mainPage(kind).flatMap((row) => row.map(({ face }) => face)),
  ]);
  const others = functionsOf(kind).filter((name) => !onMainPage.has(name));
  const keys = [...others.map(call), sign(',', ', '), sign('°')];
  const perRow = Math.ceil(keys.length / 4);
  const rows = range(0, keys.length, perRow).map((first) => keys.slice(first, first + perRow));
  return [...rows, [TO_MAIN, TO_LETTERS, LEFT, RIGHT, BACKSPACE]];
}

function lettersPage(): KeyDefinition[][] {
  return [
    letters('qwertyuiop'),
    letters('asdfghjkl'),
    [sign('('), ...letters('zxcvbnm'), sign(')')],
    [TO_FUNCTIONS, TO_MAIN, LEFT, RIGHT, insert('word', 'space', ' '), BACKSPACE],
  ];
}

/** The rows of keys on each page, for a kind of field. */
export const PAGES: Record<Page, (kind: FormulaKind) => KeyDefinition[][]> = {
  main: mainPage,
  functions: functionsPage,
  letters: lettersPage,
};
