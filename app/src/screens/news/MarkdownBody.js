import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Divider } from '../../components/common/Divider';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { FONTS, SPACING } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';
import { parseMarkdown } from './markdown';
import { MarkdownSpans } from './MarkdownSpans';

const MAX_SECTION_HEADING_DEPTH = 2;

const MarkdownList = ({ token }) => (
  <Column role="list" gap="sm">
    {token.items.map((item, index) => (
      <Row key={index} role="listitem" gap="sm" align="flex-start">
        <AppText variant="input" colour="accentText" style={styles.marker}>
          {token.ordered ? `${token.start + index}.` : '•'}
        </AppText>
        <MarkdownBlocks tokens={item.tokens} gap="sm" flex={1} />
      </Row>
    ))}
  </Column>
);

const MarkdownBlock = ({ token }) => {
  const { accent } = useColours();
  switch (token.type) {
    case 'space':
    case 'def':
      return null;
    case 'hr':
      return <Divider />;
    case 'list':
      return <MarkdownList token={token} />;
    case 'blockquote':
      return (
        <MarkdownBlocks tokens={token.tokens} style={[styles.quote, { borderColor: accent }]} />
      );
    case 'heading':
      return (
        <AppText
          role="heading"
          variant={token.depth <= MAX_SECTION_HEADING_DEPTH ? 'section' : 'row'}
          style={styles.heading}
        >
          <MarkdownSpans tokens={token.tokens} />
        </AppText>
      );
    default:
      return (
        <AppText variant="input">
          {token.tokens ? <MarkdownSpans tokens={token.tokens} /> : token.raw.trim()}
        </AppText>
      );
  }
};

const MarkdownBlocks = ({ tokens, ...columnProps }) => (
  <Column {...columnProps}>
    {tokens.map((token, index) => (
      <MarkdownBlock key={index} token={token} />
    ))}
  </Column>
);

/** Renders Markdown as native text: paragraphs, headings, lists, quotes and links. */
export const MarkdownBody = ({ markdown }) => {
  const tokens = useMemo(() => parseMarkdown(markdown), [markdown]);
  return <MarkdownBlocks tokens={tokens} style={styles.body} />;
};

const styles = StyleSheet.create({
  body: { paddingVertical: SPACING.xs },
  heading: { marginTop: SPACING.md },
  marker: { minWidth: SPACING.lg, fontFamily: FONTS.bold },
  quote: { marginVertical: SPACING.xs, paddingLeft: SPACING.lg, borderLeftWidth: 3 },
});
