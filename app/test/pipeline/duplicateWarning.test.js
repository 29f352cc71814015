import { act, screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/renderApp';
import { openProspectList } from './pipelineFixtures';

describe('the duplicate warning', () => {
  it("names only the colleague for a colleague's record", async () => {
    const { fakeApi } = await openProspectList();
    fakeApi.setHandler('POST /prospects/duplicate-check', () => ({
      items: [{ id: null, name: null, owner_name: 'Conor Walsh' }],
    }));
    await pressButton('New prospect');

    await fillField('Phone', '087 999 8888');

    expect(await screen.findByText('Conor Walsh has a prospect with this number')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('matches a record on the device while offline', async () => {
    const { services } = await openProspectList({ phone: '+353850123456' });
    act(() => services.network.setReachable(false));
    await pressButton('New prospect');

    await fillField('Phone', '085-012 3456');

    expect(await screen.findByText('Same number as Priya Raman')).toBeVisible();
  });
});
