type MeasureText = (text: string) => number;

/** Splits a word that is wider than maxWidth into parts that fit. */
function splitWord(
  word: string,
  maxWidth: number,
  measureText: MeasureText,
): string[] {
  if (measureText(word) <= maxWidth) {
    return [word];
  }
  return fillLines([...word], '', maxWidth, measureText);
}

function fillLines(
  parts: string[],
  separator: string,
  maxWidth: number,
  measureText: MeasureText,
): string[] {
  const lines: string[] = [];
  let line = '';
  for (const part of parts) {
    const extendedLine = line === '' ? part : line + separator + part;
    if (line !== '' && measureText(extendedLine) > maxWidth) {
      lines.push(line);
      line = part;
    } else {
      line = extendedLine;
    }
  }
  return [...lines, line];
}

/** Breaks text at line feeds and ordinary spaces into lines no wider than maxWidth. */
export function wrapText(
  text: string,
  maxWidth: number,
  measureText: MeasureText,
): string[] {
  return text.split(/\r?\n/).flatMap(paragraph => {
    const words = paragraph
      .split(/[ \t]+/)
      .flatMap(word => splitWord(word, maxWidth, measureText));
    return fillLines(words, ' ', maxWidth, measureText);
  });
}
