import { PDFHexString } from 'pdf-lib';
import type { PDFFont } from 'pdf-lib';

interface CachedGlyph {
  hexCode: string;
  /** At size 1. */
  width: number;
}

/** Measures and encodes text character by character, because shaping each cell of a long table is slow. */
export class CachedFont {
  private readonly glyphs = new Map<string, CachedGlyph>();

  constructor(readonly font: PDFFont) {}

  measureText(text: string, fontSize: number): number {
    let width = 0;
    for (const character of text) {
      width += this.getGlyph(character).width;
    }
    return fontSize * width;
  }

  encodeText(text: string): PDFHexString {
    return PDFHexString.of(
      [...text].map(character => this.getGlyph(character).hexCode).join(''),
    );
  }

  private getGlyph(character: string): CachedGlyph {
    let glyph = this.glyphs.get(character);
    if (glyph === undefined) {
      glyph = {
        hexCode: this.font.encodeText(character).asString(),
        width: this.font.widthOfTextAtSize(character, 1),
      };
      this.glyphs.set(character, glyph);
    }
    return glyph;
  }
}
