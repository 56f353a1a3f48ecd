const ALLOWED_LINK_PATTERN =
  /^(https:\/\/[^\s/]\S*|tel:[+\d ().-]+|mailto:\S+)$/i;

/** Other schemes could start an arbitrary app or load a page in clear text. */
export function isAllowedLink(url: string): boolean {
  return ALLOWED_LINK_PATTERN.test(url);
}
