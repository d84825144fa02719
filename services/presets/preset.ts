import type { Expression } from '../expression/expression';

export interface Preset {
  id: string;
  name: string;
  expression: Expression;
  tags: string[];
}

type WithoutId<Kind> = Kind extends Expression ? Omit<Kind, 'id'> : never;

/** The id, which also names the preset's picture, is its name in plain lower-case words. */
export function preset(name: string, expression: WithoutId<Expression>, tags: string[]): Preset {
  const id = name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[^a-z\d -]/g, '')
    .replace(/ /g, '-');
  return { id, name, expression: { ...expression, id }, tags };
}
