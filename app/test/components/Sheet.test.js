import { render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { Portal } from 'react-native-paper';
import { Sheet } from '../../src/components/layout/Sheet';
import { ThemeProvider } from '../../src/contexts/ThemeContext';
import { ToastProvider } from '../../src/contexts/ToastContext';
import '../../src/locales/i18n';

const Providers = ({ children }) => (
  <ThemeProvider>
    <ToastProvider>
      <Portal.Host>{children}</Portal.Host>
    </ToastProvider>
  </ThemeProvider>
);

it('closes the sheet in front on Android back, after the one behind has re-rendered', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  const frontSheet = <Sheet title="In front" onClose={onClose} />;
  const renderSheets = ({ hasFrontSheet }) => (
    <>
      <Sheet title="Behind" onClose={() => {}} />
      {hasFrontSheet && frontSheet}
    </>
  );
  render(renderSheets({ hasFrontSheet: false }), { wrapper: Providers });
  screen.rerender(renderSheets({ hasFrontSheet: true }));
  screen.rerender(renderSheets({ hasFrontSheet: true }));

  const [, newestListener] = addEventListener.mock.lastCall;
  newestListener();

  expect(onClose).toHaveBeenCalled();
});
