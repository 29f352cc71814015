import { lexer } from 'marked';

// A single line break stays one, as it looked to the author.
export const parseMarkdown = (markdown) => lexer(markdown, { gfm: true, breaks: true });

function extractPlainText(token) {
  if (token.type === 'br') return ' ';
  if (token.items) return token.items.map(extractPlainText).join(', ');
  return token.tokens?.map(extractPlainText).join('') ?? token.text;
}

/** Returns the opening text of `markdown` without its headings and markup. */
export const extractExcerpt = (markdown) =>
  parseMarkdown(markdown)
    .filter(({ type }) => type === 'paragraph' || type === 'list')
    .map(extractPlainText)
    .join(' ');
