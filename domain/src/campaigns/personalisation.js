export const NAME_PLACEHOLDER = '{name}';

/** The name in previews and in the SMS length count. It is longer than most real ones. */
export const SAMPLE_NAME = 'Alexandra Fitzgerald';

const NAME_PLACEHOLDER_PATTERN = /\{name\}/gi;
const ANY_PLACEHOLDER_PATTERN = /\{[\w ]+\}/;

// A replacer function keeps "$&" in a name as plain text.
export const insertName = (text, name) => text.replace(NAME_PLACEHOLDER_PATTERN, () => name);

/** Detects a mistyped placeholder such as {nmae}, which every recipient would read as it is. */
export const hasUnknownPlaceholder = (text) =>
  ANY_PLACEHOLDER_PATTERN.test(insertName(text, SAMPLE_NAME));
