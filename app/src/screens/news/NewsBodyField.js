import { MAX_NEWS_BODY_LENGTH } from '@showlane/domain/news/newsSchemas';
import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../../components/common/RoundButton';
import { TextField } from '../../components/forms/TextField';
import { Row } from '../../components/layout/Row';
import { SPACING } from '../../constants/theme';
import { useSelectionEditor } from '../../hooks/useSelectionEditor';

// A longer text scrolls in its field, so that the toolbar stays in reach.
const BODY_HEIGHT = 220;

function prefixLines(prefix, { textBefore, selectedText }) {
  const isAtLineStart = textBefore === '' || textBefore.endsWith('\n');
  return (isAtLineStart ? '' : '\n') + selectedText.replace(/^/gm, prefix);
}

// With nothing selected, the button's own label is the placeholder text.
const FORMATS = [
  { name: 'heading', icon: Heading, buildText: (selection) => prefixLines('## ', selection) },
  {
    name: 'bold',
    icon: Bold,
    buildText: ({ selectedText }, label) => `**${selectedText || label}**`,
  },
  { name: 'list', icon: List, buildText: (selection) => prefixLines('- ', selection) },
  {
    name: 'link',
    icon: Link,
    buildText: ({ selectedText }, label) => `[${selectedText || label}](https://)`,
  },
];

export const NewsBodyField = ({ form }) => {
  const { t } = useTranslation();
  const { handleSelectionChange, replaceSelection } = useSelectionEditor(form, 'body');

  const renderFormatButton = ({ name, icon, buildText }) => {
    const label = t(`news.formats.${name}`);
    const handlePress = () => replaceSelection((selection) => buildText(selection, label));
    return <RoundButton key={name} icon={icon} label={label} onPress={handlePress} />;
  };

  return (
    <View>
      <Row gap="sm" justify="flex-end" style={styles.toolbar}>
        {FORMATS.map(renderFormatButton)}
      </Row>
      <TextField
        control={form.control}
        name="body"
        label={t('news.fields.body')}
        placeholder={t('news.fields.bodyPlaceholder')}
        maxLength={MAX_NEWS_BODY_LENGTH}
        multiline
        inputStyle={styles.body}
        onSelectionChange={handleSelectionChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // Shares a line with the field's label.
  toolbar: { zIndex: 1, marginBottom: -SPACING.lg },
  body: { height: BODY_HEIGHT },
});
