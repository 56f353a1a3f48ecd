import { grayscale, PageSizes } from 'pdf-lib';
import type { PDFDocument, PDFFont, PDFPage } from 'pdf-lib';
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

/** Draws rows of wrapped text from the top of A4 pages downwards. */
export class PageWriter {
  private page: PDFPage;
  private readonly characterWidths = new Map<string, number>();
  private top = PAGE_HEIGHT - MARGIN;

  constructor(
    private readonly document: PDFDocument,
    private readonly fonts: { regular: PDFFont; bold: PDFFont },
  ) {
    this.page = document.addPage(PageSizes.A4);
  }

  addSpace(height: number): void {
    this.top -= height;
  }

  /** Starts a page if less than height is left on this one, and returns whether it did. */
  reserveSpace(height: number): boolean {
    if (this.top - height >= MARGIN) {
      return false;
    }
    this.page = this.document.addPage(PageSizes.A4);
    this.top = PAGE_HEIGHT - MARGIN;
    return true;
  }

  /** onPageBreak runs at the top of the new page when the row does not fit on this one. */
  drawRow(
    cells: Cell[],
    { fontSize, isBold, hasRule }: RowStyle,
    onPageBreak?: () => void,
  ): void {
    const font = isBold ? this.fonts.bold : this.fonts.regular;
    const measureText = (text: string): number =>
      fontSize * this.measureText(font, text);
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
        this.page.drawText(line, { x, y, font, size: fontSize });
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
        font: this.fonts.regular,
        size: PAGE_NUMBER_SIZE,
      }),
    );
  }

  /** Returns the width at size 1. Shaping a whole text for each candidate line is slow. */
  private measureText(font: PDFFont, text: string): number {
    let textWidth = 0;
    for (const character of text) {
      const key = font.name + character;
      const width =
        this.characterWidths.get(key) ?? font.widthOfTextAtSize(character, 1);
      this.characterWidths.set(key, width);
      textWidth += width;
    }
    return textWidth;
  }

  private drawRule(): void {
    this.page.drawLine({
      start: { x: MARGIN, y: this.top },
      end: { x: PAGE_WIDTH - MARGIN, y: this.top },
      thickness: 0.5,
      color: grayscale(0.8),
    });
  }
}
