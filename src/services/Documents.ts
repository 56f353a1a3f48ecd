export interface DocumentFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export type PickResult =
  | { outcome: 'picked'; file: DocumentFile }
  | { outcome: 'cancelled' | 'too_large' };

export type FontName = 'Inter-Regular' | 'Inter-Bold';

/** Files that enter or leave the app through the system's picker and share sheet. */
export interface Documents {
  pickCsvFile(maxByteCount: number): Promise<PickResult>;
  shareFile(file: DocumentFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Reads a bundled TrueType font, for embedding in a PDF. */
  readFont(fontName: FontName): Promise<Uint8Array>;
}
