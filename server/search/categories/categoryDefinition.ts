export const LANGUAGES = ['en', 'de', 'fr', 'es'] as const;

/** Each language lists its search phrases. The first one labels places that have no name. */
export interface CategoryDefinition extends Record<
  (typeof LANGUAGES)[number],
  [string, ...string[]]
> {
  /** Alternatives, each of the form `key=value` or `key=value&key=value`. */
  tags: string[];
}
