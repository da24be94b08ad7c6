/** Typed or pasted text with single spaces between its words. Zero-width spaces count as spaces. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\u200B]+/g, ' ').trim();
}
