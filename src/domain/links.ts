const ALLOWED_LINK_PATTERN =
  /^(https:\/\/[^\s/]\S*|tel:[+\d ().-]+|mailto:\S+)$/i;

/** Other schemes could start an arbitrary app or load a page in clear text. */
export function isAllowedLink(url: string): boolean {
  return ALLOWED_LINK_PATTERN.test(url);
}

// Punctuation that ends a sentence is not part of the address.
const EMBEDDED_LINK_PATTERN = /(https:\/\/[^\s<>"]*[\w/=#-])/;

export interface TextSegment {
  text: string;
  isLink: boolean;
}

/** Splits text around the https addresses that it contains. */
export function splitLinks(text: string): TextSegment[] {
  return text
    .split(EMBEDDED_LINK_PATTERN)
    .map((segment, index) => ({ text: segment, isLink: index % 2 === 1 }));
}
