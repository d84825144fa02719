import glyphWidths from './glyphWidths.json';

/** Something placed on a box: `x` from its left edge, `y` down from its baseline, and a `size`. */
interface Placed {
  x: number;
  y: number;
  size: number;
}

export interface Glyph extends Placed {
  character: string;
  isItalic: boolean;
}

/** A filled outline, as SVG path data. */
export interface Shape extends Placed {
  outline: string;
}

/** Laid-out mathematics. Every length is in ems, so one box serves every font size. */
export interface MathBox {
  width: number;
  ascent: number;
  descent: number;
  glyphs: Glyph[];
  shapes: Shape[];
}

export const LINE_ASCENT = 0.74;
export const LINE_DESCENT = 0.24;

const DESCENDERS = /[fgjpqyμ()[\]|/,;∫]/;

function characters(text: string, isItalic: boolean): MathBox {
  const widths: Record<string, number | undefined> = isItalic
    ? glyphWidths.italic
    : glyphWidths.upright;
  const glyphs: Glyph[] = [];
  let width = 0;
  for (const character of text) {
    if (character !== ' ') glyphs.push({ character, isItalic, x: width, y: 0, size: 1 });
    width += widths[character] ?? 0.6;
  }
  const descent = DESCENDERS.test(text) ? LINE_DESCENT : 0.04;
  return { width, ascent: LINE_ASCENT, descent, glyphs, shapes: [] };
}

export function upright(text: string): MathBox {
  return characters(text, false);
}

export function italic(text: string): MathBox {
  return characters(text, true);
}

export function gap(width: number): MathBox {
  return { width, ascent: 0, descent: 0, glyphs: [], shapes: [] };
}

export function shape(outline: string, width: number, ascent: number, descent: number): MathBox {
  return { width, ascent, descent, glyphs: [], shapes: [{ outline, x: 0, y: 0, size: 1 }] };
}

/** A box scaled about its origin, then moved right and down. */
export function placed(box: MathBox, right: number, down = 0, scale = 1): MathBox {
  const move = <Item extends Placed>(item: Item): Item => ({
    ...item,
    x: item.x * scale + right,
    y: item.y * scale + down,
    size: item.size * scale,
  });
  return {
    width: box.width * scale + right,
    ascent: box.ascent * scale - down,
    descent: box.descent * scale + down,
    glyphs: box.glyphs.map(move),
    shapes: box.shapes.map(move),
  };
}

/** Boxes drawn over one another, from the same origin. */
export function overlay(...boxes: MathBox[]): MathBox {
  const whole = gap(0);
  for (const box of boxes) {
    whole.width = Math.max(whole.width, box.width);
    whole.ascent = Math.max(whole.ascent, box.ascent);
    whole.descent = Math.max(whole.descent, box.descent);
    whole.glyphs.push(...box.glyphs);
    whole.shapes.push(...box.shapes);
  }
  return whole;
}

/** Boxes side by side on one baseline. A string is set upright. */
export function row(...parts: (MathBox | string)[]): MathBox {
  let right = 0;
  const boxes = parts.map((part) => {
    const box = placed(typeof part === 'string' ? upright(part) : part, right);
    right = box.width;
    return box;
  });
  return overlay(...boxes);
}
