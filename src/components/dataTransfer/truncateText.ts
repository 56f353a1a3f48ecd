const MAX_LENGTH = 80;

/** A cell can be as long as its file, which no text view lays out in time. */
export function truncateText(text: string): string {
  return text.length > MAX_LENGTH ? `${text.slice(0, MAX_LENGTH)}…` : text;
}
