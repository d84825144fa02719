// Writes the glyph widths that typesetting lays mathematics out with. Run it after changing a font.
import { writeFileSync } from 'node:fs';

import { type Font, openSync } from 'fontkit';

const LETTERS = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZαθμπσωΦ';
const SIGNS = " 0123456789.,:;!?'()[]|/+−±×÷·=≈<>≤≥∠°∫∞…′→";

function measure(file: string, characters: string): Record<string, number> {
  const font = openSync(require.resolve(`@expo-google-fonts/${file}.ttf`)) as Font;
  const widths = [...characters].map((character) => {
    const [glyph] = font.glyphsForString(character);
    // An italic glyph can lean out past its advance.
    return [character, Math.max(glyph.advanceWidth, Math.round(glyph.bbox.maxX)) / font.unitsPerEm];
  });
  return Object.fromEntries(widths);
}

const widths = {
  upright: measure('stix-two-math/400Regular/STIXTwoMath_400Regular', LETTERS + SIGNS),
  italic: measure('stix-two-text/400Regular_Italic/STIXTwoText_400Regular_Italic', LETTERS),
};

writeFileSync('services/formula/typeset/glyphWidths.json', `${JSON.stringify(widths, null, 2)}\n`);
