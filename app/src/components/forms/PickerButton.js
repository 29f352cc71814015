import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { InputOutline } from './InputOutline';

/** Looks like an input, shows `text` or else `placeholder`, and opens a picker. */
export const PickerButton = ({ label, icon, text, placeholder, isInvalid, onPress }) => (
  <Touchable aria-label={`${label}: ${text ?? placeholder}`} onPress={() => onPress()}>
    <InputOutline icon={icon} isInvalid={isInvalid}>
      <AppText
        variant="input"
        colour={text ? 'text' : 'secondary'}
        numberOfLines={1}
        style={styles.text}
      >
        {text ?? placeholder}
      </AppText>
      {!icon && <AppIcon icon={ChevronDown} colour="secondary" />}
    </InputOutline>
  </Touchable>
);

const styles = StyleSheet.create({
  text: { flex: 1 },
});
