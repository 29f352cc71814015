import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../src/App';
import { createCredentialStore } from '../../src/services/storage/createCredentialStore';
import { createFakeServices } from './createFakeServices';

const PHONE_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };

export const SALES_EMAIL = 'sales@showlane.test';

/** Starts the whole app on a phone-sized window, against a fake API. */
export function renderApp(fakeApi, services = createFakeServices()) {
  // The app runs on real timers and real HTTP, so its updates are awaited and not queued by act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  render(<App config={{ apiUrl: fakeApi.url, appVersion: '1.0.0' }} services={services} />);
  return services;
}

export async function storeSession(fakeApi, services, email = SALES_EMAIL) {
  const user = fakeApi.getUser(email);
  await createCredentialStore(services).writeCredentials({
    tokens: fakeApi.issueTokens(user),
    user,
  });
}

/** Starts the app with a stored session, waits for its tabs, and returns the device's services. */
export async function renderSignedInApp(fakeApi, { email, services = createFakeServices() } = {}) {
  await storeSession(fakeApi, services, email);
  renderApp(fakeApi, services);
  await screen.findByRole('tab', { name: 'Today' });
  return services;
}

/** Presses the control in front: sheets and later screens come last in the tree. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1));
}

export const pressButton = (name) => pressControl('button', name);

export async function fillField(label, text) {
  const fields = await screen.findAllByLabelText(label);
  fireEvent.changeText(fields.at(-1), text);
}
