import { DEFAULT_ACCENT_COLOUR, deriveAccentColours } from '@showlane/domain/accounts/branding';
import Check from 'lucide-react-native/icons/check';
import Pipette from 'lucide-react-native/icons/pipette';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/common/AppIcon';
import { Touchable } from '../../../components/common/Touchable';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { InputAccessoryButton } from '../../../components/forms/InputAccessoryButton';
import { TextBox } from '../../../components/forms/TextBox';
import { TOUCH_TARGET_SIZE } from '../../../constants/layout';
import { RADIUS } from '../../../constants/theme';

const SWATCH_SIZE = 36;

const SUGGESTED_COLOURS = {
  orange: DEFAULT_ACCENT_COLOUR,
  red: '#C8102E',
  yellow: '#FFD400',
  green: '#0B7A4B',
  navy: '#0B2A5B',
  black: '#000000',
};

const Swatch = ({ label, colour, isSelected, onPress }) => (
  <Touchable
    role="radio"
    aria-label={label}
    aria-checked={isSelected}
    onPress={onPress}
    style={styles.target}
  >
    <View style={[styles.swatch, { backgroundColor: colour }]}>
      {isSelected && <AppIcon icon={Check} colour={deriveAccentColours(colour).onAccent} />}
    </View>
  </Touchable>
);

export const AccentColourField = ({ control, inheritedColour }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'accent_colour' });
  const { ref, value, onChange, onBlur } = field;
  const label = t('branding.accentColour');

  return (
    <FieldFrame label={label} hint={t('branding.accentColourHint')} error={fieldState.error}>
      <View role="radiogroup" style={styles.swatches}>
        {Object.entries(SUGGESTED_COLOURS).map(([name, colour]) => (
          <Swatch
            key={name}
            label={t(`branding.colours.${name}`)}
            colour={colour}
            isSelected={colour === (value.toUpperCase() || inheritedColour)}
            onPress={() => onChange(colour)}
          />
        ))}
      </View>
      <TextBox
        ref={ref}
        aria-label={label}
        icon={Pipette}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        placeholder={inheritedColour}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        accessory={
          value ? (
            <InputAccessoryButton
              icon={RotateCcw}
              label={t('branding.resetColour')}
              onPress={() => onChange('')}
            />
          ) : null
        }
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
