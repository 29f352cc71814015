import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Portal } from 'react-native-paper';
import { ThemeProvider } from '../../src/contexts/ThemeContext';
import { ToastProvider } from '../../src/contexts/ToastContext';
import '../../src/locales/i18n';
import { DeviceDateTimePicker } from '../../src/services/device/DeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date('2027-03-02T10:00:00Z');

function renderPicker(onConfirm) {
  render(
    <ThemeProvider>
      <ToastProvider>
        <Portal.Host>
          <DeviceDateTimePicker
            mode="date"
            title="Date"
            value={new Date(0)}
            timeZone="Europe/Dublin"
            onConfirm={onConfirm}
            onDismiss={jest.fn()}
          />
        </Portal.Host>
      </ToastProvider>
    </ThemeProvider>,
  );
  return Platform.select({ android: DateTimePickerAndroid.open, ios: NativeDateTimePicker }).mock
    .lastCall[0];
}

describe('DeviceDateTimePicker', () => {
  it("opens in the organisation's time zone", () => {
    expect(renderPicker(jest.fn()).timeZoneName).toBe('Europe/Dublin');
  });

  it('confirms the picked date once', () => {
    const onConfirm = jest.fn();
    const nativeProps = renderPicker(onConfirm);

    act(() => nativeProps.onValueChange({}, PICKED_DATE));
    if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
  });
});
