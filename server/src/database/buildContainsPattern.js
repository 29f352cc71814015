/** Builds a LIKE pattern that finds `term` anywhere, with "%", "_" and "\" as plain text. */
export const buildContainsPattern = (term) => `%${term.replace(/[%_\\]/g, '\\$&')}%`;
