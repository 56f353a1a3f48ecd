import { readFile } from 'node:fs/promises';
import fontkit from '@pdf-lib/fontkit';
import { decodePDFRawStream, PDFDict, PDFDocument, PDFName } from 'pdf-lib';
import { buildPdf } from './buildPdf';

const TEXT = 'Zoé_Nguyễn10,3€';
const FONT_FILE_KEY = PDFName.of('FontFile2');

const readFont = fontName => readFile(`src/assets/fonts/${fontName}.ttf`);

function buildSamplePdf() {
  return buildPdf(
    { readFont },
    {
      title: 'Facture',
      blocks: [
        { type: 'title', text: TEXT },
        { type: 'paragraph', text: TEXT },
      ],
    },
  );
}

async function loadEmbeddedFont(pdfBytes, fontName) {
  const { context } = await PDFDocument.load(pdfBytes);
  const [, descriptor] = context
    .enumerateIndirectObjects()
    .find(
      ([, object]) =>
        object instanceof PDFDict &&
        object.has(FONT_FILE_KEY) &&
        object.toString().includes(fontName),
    );
  return fontkit.create(
    decodePDFRawStream(descriptor.lookup(FONT_FILE_KEY)).decode(),
  );
}

test.each(['Inter-Regular', 'Inter-Bold'])(
  'embeds the outline of every character in %s',
  async fontName => {
    const expectedOutlines = fontkit
      .create(await readFont(fontName))
      .glyphsForString(TEXT)
      .map(glyph => glyph.path.toSVG());

    const font = await loadEmbeddedFont(await buildSamplePdf(), fontName);

    const outlines = Array.from({ length: font.numGlyphs }, (_, glyphId) =>
      font.getGlyph(glyphId).path.toSVG(),
    );
    expect(outlines).toEqual(expect.arrayContaining(expectedOutlines));
  },
);

test('keeps a one-page document under 20 kB', async () => {
  expect((await buildSamplePdf()).length).toBeLessThan(20_000);
});
