import type { i18n as I18n } from 'i18next';
import { translateMessage, UserFacingError } from '../../localization/Message';
import type { MessageKey } from '../../localization/Message';
import { cleanCell, isGarbled } from './cellText';
import type { CsvField } from './csvFields';
import type { ColumnMapping } from './matchColumns';

export interface CellError {
  /** Null when the row has too many cells. */
  field: CsvField | null;
  value: string;
  message: string;
}

const SPREADSHEET_ERROR_PATTERN =
  /^#(#+|N\/A|(REF|VALUE|VALEUR|DIV\/0)!|(NAME|NOM)\?)$/;

/** Reads the cells of one row by field, and keeps the first error of each field. */
export class RowReader {
  readonly errors: CellError[] = [];
  private readonly texts = new Map<CsvField | null, string>();

  constructor(
    private readonly i18n: I18n,
    mapping: ColumnMapping,
    cells: string[],
  ) {
    mapping.forEach((field, index) => {
      const cell = cells[index];
      if (field !== null && cell) {
        this.storeText(field, cleanCell(cell));
      }
    });
  }

  getText(field: CsvField): string {
    return this.texts.get(field) ?? '';
  }

  /** Returns null if the cell is empty, or if parseText throws a UserFacingError. */
  parseCell<Value, Args extends unknown[]>(
    field: CsvField,
    parseText: (text: string, ...args: Args) => Value,
    ...args: Args
  ): Value | null {
    const text = this.getText(field);
    try {
      return text === '' ? null : parseText(text, ...args);
    } catch (error) {
      if (!(error instanceof UserFacingError)) {
        throw error;
      }
      this.rejectCell(field, error.messageKey);
      return null;
    }
  }

  rejectCell(field: CsvField | null, messageKey: MessageKey): void {
    this.addError(field, translateMessage(this.i18n, messageKey));
  }

  addError(field: CsvField | null, message: string): void {
    if (!this.errors.some(error => error.field === field)) {
      this.errors.push({ field, value: this.texts.get(field) ?? '', message });
    }
  }

  private storeText(field: CsvField, text: string): void {
    this.texts.set(field, text);
    if (isGarbled(text)) {
      this.rejectCell(field, 'dataTransfer:cellErrors.garbled');
    } else if (SPREADSHEET_ERROR_PATTERN.test(text)) {
      this.rejectCell(field, 'dataTransfer:cellErrors.spreadsheetError');
    }
  }
}
