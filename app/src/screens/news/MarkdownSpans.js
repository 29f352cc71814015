import { StyleSheet, Text } from 'react-native';
import { FONTS } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';
import { useOpenLink } from './useOpenLink';

// Any other scheme could start another app, or a deep link into this one.
const OPENABLE_URL_PATTERN = /^(https?|mailto|tel):/i;

const MarkdownLink = ({ url, children }) => {
  const { accentText } = useColours();
  const openLink = useOpenLink();
  if (!OPENABLE_URL_PATTERN.test(url)) return children;
  return (
    <Text role="link" onPress={() => openLink(url)} style={[styles.link, { color: accentText }]}>
      {children}
    </Text>
  );
};

const MarkdownSpan = ({ token }) => {
  if (token.type === 'br') return '\n';
  if (!token.tokens) return token.text;

  const spans = <MarkdownSpans tokens={token.tokens} />;
  if (token.href) return <MarkdownLink url={token.href}>{spans}</MarkdownLink>;
  return <Text style={styles[token.type]}>{spans}</Text>;
};

/** Renders marked's inline `tokens` inside a text. HTML stays text, and an image becomes a link. */
export const MarkdownSpans = ({ tokens }) =>
  tokens.map((token, index) => <MarkdownSpan key={index} token={token} />);

const styles = StyleSheet.create({
  strong: { fontFamily: FONTS.semibold },
  em: { fontFamily: FONTS.medium, fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  link: { fontFamily: FONTS.medium, textDecorationLine: 'underline' },
});
