import { screen } from '@testing-library/react-native';
import { pressButton, renderSignedInApp } from '../support/renderApp';
import { startFakeApi } from '../support/startFakeApi';

const FLAG = {
  id: 'flag-1',
  state: 'open',
  area: 'conversion_rate',
  note: 'Review the lost sales.',
  dealer_id: 'northgate',
  dealer_name: 'Aurel Northgate',
  created_at: '2024-06-03T10:00:00Z',
};

async function renderDirectorApp() {
  const fakeApi = await startFakeApi();
  fakeApi.setHandler('GET /today', () => ({ open_flags: [FLAG], open_flag_count: 1 }));
  fakeApi.setHandler('GET /flags/:id', () => FLAG);
  fakeApi.setHandler('GET /reports/filter-options', () => ({ organisations: [], models: [] }));
  fakeApi.setHandler('GET /reports/process-quality', () => ({
    totals: { conversion_rate: 0.25 },
    benchmark: { name: 'East', conversion_rate: 0.4 },
  }));
  await renderSignedInApp(fakeApi, { email: 'regional@showlane.test' });
}

describe('FlagDetailScreen', () => {
  it('compares the flagged area with its benchmark', async () => {
    await renderDirectorApp();

    await pressButton(/^Aurel Northgate/);

    expect(await screen.findByText('−15 pts')).toBeOnTheScreen();
  });
});

describe('FlagFormScreen', () => {
  it('shows a notice when the region has no dealers', async () => {
    await renderDirectorApp();

    await pressButton('Raise a flag');

    expect(await screen.findByText(/no dealers to flag/)).toBeOnTheScreen();
  });
});
