import type { DocumentFile } from '../../../src/services/Documents';

/** Stands in for the share sheet. */
export async function downloadFile({
  fileName,
  mimeType,
  bytes,
}: DocumentFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([new Uint8Array(bytes)], { type: mimeType }),
  );
  link.download = fileName;
  link.click();
}

/** Stands in for the document picker. Returns null when cancelled. */
export async function chooseFile(): Promise<DocumentFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  return file
    ? {
        fileName: file.name,
        mimeType: file.type,
        bytes: new Uint8Array(await file.arrayBuffer()),
      }
    : null;
}
