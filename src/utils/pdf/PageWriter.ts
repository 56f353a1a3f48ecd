import {
  beginText,
  endText,
  lineTo,
  moveText,
  moveTo,
  PageSizes,
  PDFName,
  setFontAndSize,
  setLineWidth,
  setStrokingGrayscaleColor,
  showText,
  stroke,
} from 'pdf-lib';
import type { PDFDocument, PDFPage } from 'pdf-lib';
import type { CachedFont } from './CachedFont';
import { wrapText } from './wrapText';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 48;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const CELL_GAP = 8;
const ROW_PADDING = 4;
const LINE_SPACING = 1.4;
const PAGE_NUMBER_SIZE = 8;

export interface Cell {
  text: string;
  /** The part of the page's width, from 0 to 1. */
  widthRatio: number;
  align?: 'right';
}

export interface RowStyle {
  fontSize: number;
  isBold?: boolean;
  hasRule?: boolean;
}

type FontKey = 'regular' | 'bold';

/** Draws rows of wrapped text from the top of A4 pages downwards. */
export class PageWriter {
  private page: PDFPage;
  private top = PAGE_HEIGHT - MARGIN;

  constructor(
    private readonly document: PDFDocument,
    private readonly fonts: Record<FontKey, CachedFont>,
  ) {
    this.page = this.createPage();
  }

  addSpace(height: number): void {
    this.top -= height;
  }

  /** Starts a page if less than height is left on this one, and returns whether it did. */
  reserveSpace(height: number): boolean {
    if (this.top - height >= MARGIN) {
      return false;
    }
    this.page = this.createPage();
    this.top = PAGE_HEIGHT - MARGIN;
    return true;
  }

  /** onPageBreak runs at the top of the new page when the row does not fit on this one. */
  drawRow(
    cells: Cell[],
    { fontSize, isBold, hasRule }: RowStyle,
    onPageBreak?: () => void,
  ): void {
    const fontKey = isBold ? 'bold' : 'regular';
    const measureText = (text: string): number =>
      this.fonts[fontKey].measureText(text, fontSize);
    const lineHeight = fontSize * LINE_SPACING;
    const columns = cells.map(({ text, widthRatio, align }) => {
      const width = widthRatio * CONTENT_WIDTH;
      return {
        width,
        align,
        lines: wrapText(text.normalize('NFC'), width - CELL_GAP, measureText),
      };
    });
    const height =
      Math.max(...columns.map(({ lines }) => lines.length)) * lineHeight +
      2 * ROW_PADDING;
    if (this.reserveSpace(height)) {
      onPageBreak?.();
    }

    let left = MARGIN;
    for (const { width, align, lines } of columns) {
      for (const [index, line] of lines.entries()) {
        const x = align === 'right' ? left + width - measureText(line) : left;
        const y = this.top - ROW_PADDING - fontSize - index * lineHeight;
        this.page.pushOperators(
          beginText(),
          setFontAndSize(fontKey, fontSize),
          moveText(x, y),
          showText(this.fonts[fontKey].encodeText(line)),
          endText(),
        );
      }
      left += width;
    }
    this.top -= height;
    if (hasRule) {
      this.drawRule();
    }
  }

  drawPageNumbers(): void {
    const pages = this.document.getPages();
    pages.forEach((page, index) =>
      page.drawText(`${index + 1} / ${pages.length}`, {
        x: MARGIN,
        y: MARGIN / 2,
        font: this.fonts.regular.font,
        size: PAGE_NUMBER_SIZE,
      }),
    );
  }

  private createPage(): PDFPage {
    const page = this.document.addPage(PageSizes.A4);
    for (const [fontKey, { font }] of Object.entries(this.fonts)) {
      page.node.setFontDictionary(PDFName.of(fontKey), font.ref);
    }
    page.pushOperators(setLineWidth(0.5), setStrokingGrayscaleColor(0.8));
    return page;
  }

  private drawRule(): void {
    this.page.pushOperators(
      moveTo(MARGIN, this.top),
      lineTo(PAGE_WIDTH - MARGIN, this.top),
      stroke(),
    );
  }
}
