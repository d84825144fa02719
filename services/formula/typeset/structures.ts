import {
  gap,
  italic,
  LINE_ASCENT,
  LINE_DESCENT,
  type MathBox,
  overlay,
  placed,
  row,
  shape,
  upright,
} from './box';

/** The height of a minus sign, on which fractions and brackets are centred. */
const AXIS = 0.26;
const RULE = 0.055;
const SCRIPT_SCALE = 0.7;
const FRACTION_SCALE = 0.86;
/** The most that the font's own brackets can enclose. */
const TALLEST_PLAIN = 1.35;

export function raised(base: MathBox, exponent: MathBox): MathBox {
  const rise = Math.max(base.ascent - LINE_ASCENT + 0.38, exponent.descent * SCRIPT_SCALE + 0.2);
  return overlay(base, placed(exponent, base.width + 0.03, -rise, SCRIPT_SCALE));
}

export function lowered(base: MathBox, index: MathBox): MathBox {
  return overlay(base, placed(index, base.width, 0.2, SCRIPT_SCALE));
}

/** An italic letter, with an optional index as in z₁. */
export function variable(name: string, index?: string | number): MathBox {
  return index === undefined ? italic(name) : lowered(italic(name), upright(String(index)));
}

export function fraction(numerator: MathBox, denominator: MathBox): MathBox {
  const width = Math.max(numerator.width, denominator.width) * FRACTION_SCALE + 0.16;
  const centred = (box: MathBox, down: number): MathBox =>
    placed(box, (width - box.width * FRACTION_SCALE) / 2, down, FRACTION_SCALE);
  const stack = overlay(
    centred(numerator, -AXIS - 0.1 - Math.max(numerator.descent, 0.12) * FRACTION_SCALE),
    shape(`M0 ${-AXIS - RULE / 2}H${width}v${RULE}H0z`, width, 0, 0),
    centred(denominator, -AXIS + 0.12 + denominator.ascent * FRACTION_SCALE),
  );
  return row(gap(0.06), stack, gap(0.08));
}

export function radical(content: MathBox, index?: string): MathBox {
  const top = -content.ascent - 0.13;
  const bottom = Math.max(content.descent, 0.12);
  const hook = bottom - 0.48;
  const width = 0.62 + content.width + 0.06;
  const outline = [
    `M0.03 ${hook + 0.08}L0.18 ${hook}L0.33 ${bottom - 0.14}L0.56 ${top}H${width}v${RULE}`,
    `H0.6L0.33 ${bottom}H0.29L0.11 ${hook + 0.09}L0.05 ${hook + 0.12}z`,
  ].join('');
  const indexBox = index ? placed(upright(index), 0.05, hook - 0.08, 0.52) : gap(0);
  return overlay(
    indexBox,
    shape(outline, width + 0.07, -top + 0.02, bottom),
    placed(content, 0.62),
  );
}

export function centredOnAxis(box: MathBox): MathBox {
  const reach = Math.max(box.ascent - AXIS, Math.max(box.descent, LINE_DESCENT) + AXIS);
  return { ...box, ascent: reach + AXIS, descent: reach - AXIS };
}

function isTall(box: MathBox): boolean {
  return box.ascent + box.descent > TALLEST_PLAIN;
}

export function bracketed(content: MathBox): MathBox {
  if (!isTall(content)) return row('(', content, ')');
  const ascent = content.ascent + 0.02;
  const descent = content.descent + 0.08;
  const middle = (descent - ascent) / 2;
  const crescent = (tips: number, bulge: number): MathBox => {
    const outer = `Q${tips + bulge} ${middle} ${tips} ${descent}`;
    const inner = `Q${tips + bulge * 0.68} ${middle} ${tips} ${-ascent}`;
    return shape(`M${tips} ${-ascent}${outer}${inner}z`, 0.42, ascent, descent);
  };
  return row(crescent(0.38, -0.62), content, crescent(0.04, 0.62));
}

export function betweenBars(content: MathBox): MathBox {
  const ascent = content.ascent + 0.03;
  const descent = Math.max(content.descent, 0.16) + 0.04;
  const bar = shape(`M0.11 ${-ascent}h${RULE}V${descent}H0.11z`, 0.22 + RULE, ascent, descent);
  return row(bar, content, bar);
}

/** A box cut to `width`, with an ellipsis where anything is left out. */
export function truncated(box: MathBox, width: number): MathBox {
  if (box.width <= width) return box;
  const ellipsis = upright('…');
  const room = Math.max(width - ellipsis.width, 0);
  const fits = ({ x }: { x: number }): boolean => x < room - 0.6;
  const kept = {
    ...box,
    width: room,
    glyphs: box.glyphs.filter(fits),
    shapes: box.shapes.filter(fits),
  };
  return row(kept, ellipsis);
}
