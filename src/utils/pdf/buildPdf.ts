import fontkit from '@pdf-lib/fontkit';
import { PDFDocument } from 'pdf-lib';
import type { Documents, FontName } from '../../services/Documents';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { CachedFont } from './CachedFont';
import { PageWriter } from './PageWriter';
import type { Cell, RowStyle } from './PageWriter';

export interface PdfTable {
  type: 'table';
  /** Widths are relative to each other. The titles are repeated on each page. */
  columns: { title: string; width: number; align?: 'right' }[];
  rows: string[][];
  totalRow?: string[];
}

export type PdfBlock =
  | { type: 'title' | 'heading' | 'paragraph'; text: string }
  /** Paragraphs side by side, each under its title. */
  | { type: 'columns'; columns: { title: string; text: string }[] }
  | PdfTable;

export interface PdfContent {
  /** The name that a PDF viewer shows. */
  title: string;
  blocks: PdfBlock[];
}

const BLOCK_GAP = 12;
/** Keeps a heading or a table's titles on the same page as what follows. */
const MIN_BLOCK_HEIGHT = 70;
// A year's receipts book has hundreds of pages. Yielding this often keeps the screen responsive.
const ROWS_PER_TICK = 100;
const OBJECTS_PER_TICK = 5;

const FONT_OPTIONS = {
  // fontkit's subsets corrupt glyphs of an odd byte length, so the font files are padded to even ones.
  subset: true,
  // pdf-lib applies no glyph positioning, so computing it only costs time.
  features: { calt: false, ccmp: false, kern: false, mark: false, mkmk: false },
};

const TEXT_STYLES = {
  title: { fontSize: 20, isBold: true },
  heading: { fontSize: 11, isBold: true },
  paragraph: { fontSize: 10 },
  tableRow: { fontSize: 9, hasRule: true },
  tableTitles: { fontSize: 9, isBold: true, hasRule: true },
  tableTotal: { fontSize: 10, isBold: true },
} satisfies Record<string, RowStyle>;

async function drawTable(
  writer: PageWriter,
  { columns, rows, totalRow }: PdfTable,
): Promise<void> {
  const totalWidth = columns.reduce((sum, column) => sum + column.width, 0);
  const toCells = (texts: string[]): Cell[] =>
    columns.map(({ width, align }, index) => ({
      text: texts[index] ?? '',
      widthRatio: width / totalWidth,
      align,
    }));
  const drawTitles = (): void =>
    writer.drawRow(
      toCells(columns.map(column => column.title)),
      TEXT_STYLES.tableTitles,
    );

  drawTitles();
  for (const [index, row] of rows.entries()) {
    writer.drawRow(toCells(row), TEXT_STYLES.tableRow, drawTitles);
    if ((index + 1) % ROWS_PER_TICK === 0) {
      await yieldToEventLoop();
    }
  }
  if (totalRow) {
    writer.drawRow(toCells(totalRow), TEXT_STYLES.tableTotal);
  }
}

async function drawBlock(writer: PageWriter, block: PdfBlock): Promise<void> {
  const drawTexts = (texts: string[], style: RowStyle): void =>
    writer.drawRow(
      texts.map(text => ({ text, widthRatio: 1 / texts.length })),
      style,
    );

  writer.reserveSpace(MIN_BLOCK_HEIGHT);
  if (block.type === 'table') {
    await drawTable(writer, block);
  } else if (block.type === 'columns') {
    drawTexts(
      block.columns.map(column => column.title),
      TEXT_STYLES.tableTitles,
    );
    drawTexts(
      block.columns.map(column => column.text),
      TEXT_STYLES.paragraph,
    );
  } else {
    drawTexts([block.text], TEXT_STYLES[block.type]);
  }
  writer.addSpace(
    block.type === 'title' || block.type === 'heading' ? 0 : BLOCK_GAP,
  );
}

/** Lays content out on A4 pages. It embeds Inter, because the standard fonts lack French number spacing and many letters. */
export async function buildPdf(
  documents: Pick<Documents, 'readFont'>,
  content: PdfContent,
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  document.registerFontkit(fontkit);
  document.setTitle(content.title);
  document.setCreator('Chevet');
  const embedFont = async (fontName: FontName): Promise<CachedFont> =>
    new CachedFont(
      await document.embedFont(
        await documents.readFont(fontName),
        FONT_OPTIONS,
      ),
    );

  const writer = new PageWriter(document, {
    regular: await embedFont('Inter-Regular'),
    bold: await embedFont('Inter-Bold'),
  });
  for (const block of content.blocks) {
    await drawBlock(writer, block);
  }
  writer.drawPageNumbers();
  return document.save({ objectsPerTick: OBJECTS_PER_TICK });
}
