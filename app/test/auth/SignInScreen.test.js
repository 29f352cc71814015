import { screen } from '@testing-library/react-native';
import { DEV_PASSWORD } from '../../../dev/accounts';
import { DROP_CONNECTION } from '../support/fakeApiErrors';
import { fillField, pressButton, renderApp, SALES_EMAIL } from '../support/renderApp';
import { startFakeApi } from '../support/startFakeApi';

async function submitSignIn(password = DEV_PASSWORD) {
  await fillField('E-mail', SALES_EMAIL);
  await fillField('Password', password);
  await pressButton('Sign in');
}

describe('SignInScreen', () => {
  it('opens Today for correct credentials', async () => {
    renderApp(await startFakeApi());

    await submitSignIn();

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('keeps the tokens in the token store', async () => {
    const { tokenStore } = renderApp(await startFakeApi());

    await submitSignIn();

    await screen.findByRole('tab', { name: 'Today' });
    expect(tokenStore.getItem('session.tokens')).toContain('refresh_token');
  });

  it('shows a message for an incorrect password', async () => {
    renderApp(await startFakeApi());

    await submitSignIn('incorrect');

    expect(await screen.findByText('That e-mail and password don’t match.')).toBeOnTheScreen();
  });

  it('says so when the server is unreachable', async () => {
    const fakeApi = await startFakeApi();
    fakeApi.setHandler('POST /auth/sign-in', () => DROP_CONNECTION);
    renderApp(fakeApi);

    await submitSignIn();

    expect(await screen.findByText(/Showlane can’t be reached/)).toBeOnTheScreen();
  });
});
