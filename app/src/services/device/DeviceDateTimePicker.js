import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { Sheet } from '../../components/layout/Sheet';
import { useColours } from '../../contexts/ThemeContext';

// The imperative API opens the dialog once. The component would reopen it on every render.
const AndroidPicker = ({ mode, value, timeZone, onConfirm, onDismiss }) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: timeZone,
      is24Hour: true,
      onValueChange: (event, date) => onConfirm(date),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
};

const IosInlinePicker = ({ mode, value, timeZone, onChange }) => (
  <NativeDateTimePicker
    mode={mode}
    display={mode === 'date' ? 'inline' : 'spinner'}
    value={value}
    timeZoneName={timeZone}
    themeVariant="light"
    accentColor={useColours().accentText}
    onValueChange={(event, date) => onChange(date)}
    style={styles.iosPicker}
  />
);

const IosPicker = ({ mode, title, value, timeZone, onConfirm, onDismiss }) => {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Sheet
      title={title}
      footer={<AppButton label={t('common.done')} onPress={() => onConfirm(selectedDate)} />}
      onClose={onDismiss}
    >
      <IosInlinePicker
        mode={mode}
        value={selectedDate}
        timeZone={timeZone}
        onChange={setSelectedDate}
      />
    </Sheet>
  );
};

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  iosPicker: { alignSelf: 'center' },
});
