export interface DocumentFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export type AppendText = (text: string) => Promise<void>;

/** A UTF-8 file that may be too large to hold in memory. */
export interface StreamedFile extends Omit<DocumentFile, 'bytes'> {
  writeContent(appendText: AppendText): Promise<void>;
}

export type PickResult =
  | { outcome: 'picked'; file: DocumentFile }
  | { outcome: 'cancelled' | 'too_large' };

export type FontName = 'Inter-Regular' | 'Inter-Bold';

/** Files that enter or leave the app through the system's picker and share sheet. */
export interface Documents {
  pickCsvFile(maxByteCount: number): Promise<PickResult>;
  shareFile(file: DocumentFile): Promise<void>;
  /** Shares nothing if writeContent rejects. */
  shareStreamedFile(file: StreamedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Reads one of the app's own files, such as a photo, for embedding in an export. */
  readFile(uri: string): Promise<Uint8Array>;
  /** Reads a bundled TrueType font, for embedding in a PDF. */
  readFont(fontName: FontName): Promise<Uint8Array>;
}
