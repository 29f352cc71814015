import { MAX_NAME_LENGTH } from '@showlane/domain/validation/fields';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { SurfaceContext } from '../../contexts/ThemeContext';
import { InputAccessoryButton } from '../forms/InputAccessoryButton';
import { TextBox } from '../forms/TextBox';

export const SearchField = ({ value, onChangeText, placeholder, ...inputProps }) => {
  const { t } = useTranslation();
  const clearButton = (
    <InputAccessoryButton
      icon={X}
      label={t('common.clearSearch')}
      onPress={() => onChangeText('')}
    />
  );

  return (
    <SurfaceContext value="light">
      <TextBox
        role="searchbox"
        aria-label={placeholder}
        icon={Search}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        accessory={value ? clearButton : null}
        {...inputProps}
      />
    </SurfaceContext>
  );
};
