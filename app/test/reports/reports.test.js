import { calculateMetrics } from '@showlane/domain/reports/metrics';
import { GENERATOR_METRICS, KPI_METRICS } from '@showlane/domain/reports/metricSets';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeApiError } from '../support/fakeApiErrors';
import { fillField, pressButton, pressControl, renderSignedInApp } from '../support/renderApp';
import { startFakeApi } from '../support/startFakeApi';

const ALL_METRICS = [...KPI_METRICS, ...Object.values(GENERATOR_METRICS).flat()];
const MAY = { from: '2024-05-01', to: '2024-05-31' };
const JUNE = { from: '2024-06-01', to: '2024-06-30' };

const buildFigures = (measures) => calculateMetrics([measures], ALL_METRICS);

const totals = buildFigures({
  sales_count: 6,
  sales_amount: '1254000.00',
  won_count: 6,
  lost_count: 18,
});
const previous = { ...MAY, ...buildFigures({ sales_count: 4, won_count: 4, lost_count: 6 }) };

// One body with the fields of every report, as each screen reads only its own.
const REPORT = {
  path: [{ id: 'northgate', name: 'Aurel Northgate', level: 'dealer' }],
  period: JUNE,
  row_level: 'user',
  totals,
  previous,
  rows: [
    { id: 'aoife', name: 'Aoife Byrne', ...buildFigures({}) },
    { id: 'conor', name: 'Conor Walsh', ...buildFigures({ sales_count: 1, won_count: 1 }) },
    {
      id: 'maya',
      name: 'Maya Doyle',
      ...buildFigures({ sales_count: 5, won_count: 5, lost_count: 18 }),
    },
  ],
  months: [previous, { ...JUNE, ...totals }],
  models: [],
  sources: [],
  funnel: [],
  benchmark: { name: 'East', ...previous },
  weakest: { metric: 'conversion_rate', is_behind: true },
};

async function openReport(title, { email = 'manager@showlane.test', report = REPORT } = {}) {
  const fakeApi = await startFakeApi();
  fakeApi.setHandler('GET /reports/:type', () => report);
  fakeApi.setHandler('GET /reports/filter-options', () => ({ organisations: [], models: [] }));
  fakeApi.setHandler('POST /reports/custom', () => REPORT);
  fakeApi.setHandler('GET /saved-reports', () => ({ items: [], next_cursor: null }));
  await renderSignedInApp(fakeApi, { email });
  await pressControl('tab', 'More');
  await pressButton(new RegExp(`^${title}`));
  return fakeApi;
}

async function openReportBuilder() {
  const fakeApi = await openReport('Report generator');
  await pressButton('New report');
  return fakeApi;
}

async function listTeamNames() {
  const rows = await screen.findAllByRole('button', { name: /: Activities/ });
  return rows.map((row) => row.props.accessibilityLabel.split(':')[0]);
}

describe('dashboard', () => {
  it('shows the change of a count in percent and of a rate in points', async () => {
    await openReport('Reports');

    expect(await screen.findByLabelText('Sales: 6, previously 4')).toHaveTextContent(/\+50%/);
    expect(screen.getByLabelText('Conversion: 25%, previously 40%')).toHaveTextContent(/−15 pts/);
  });

  it('shows a dash for a rate of 0 out of 0', async () => {
    await openReport('Reports');

    expect(await screen.findByLabelText(/^Test-drive rate/)).toHaveTextContent('Test-drive rate–');
  });

  it('shortens revenue of a million or more', async () => {
    await openReport('Reports');

    expect(await screen.findByText('€1.25m')).toBeOnTheScreen();
  });

  it('gives a chart a text alternative with its values', async () => {
    await openReport('Reports');

    expect(await screen.findByLabelText('Sales by month: May 4, Jun 6')).toBeOnTheScreen();
  });

  it('offers another period when there are no figures', async () => {
    const figures = buildFigures({});
    await openReport('Reports', {
      report: { ...REPORT, totals: figures, previous: figures, months: [] },
    });

    fireEvent.press(await screen.findByText('Change period'));

    expect(await screen.findByRole('radio', { name: /^Last month/ })).toBeOnTheScreen();
  });

  it('requests a salesperson within their dealer', async () => {
    const fakeApi = await openReport('Reports');

    await pressButton(/^Maya Doyle/);

    await waitFor(() =>
      expect(fakeApi.listRequests('GET /reports/kpis').at(-1).query).toMatchObject({
        org_id: 'northgate',
        user_id: 'maya',
      }),
    );
  });
});

describe('team monitor', () => {
  it('starts with the most sales first', async () => {
    await openReport('Team monitor');

    expect(await listTeamNames()).toEqual(['Maya Doyle', 'Conor Walsh', 'Aoife Byrne']);
  });

  it('sorts by the pressed column', async () => {
    await openReport('Team monitor');

    await pressButton('Sort by Conversion');

    expect(await listTeamNames()).toEqual(['Conor Walsh', 'Maya Doyle', 'Aoife Byrne']);
  });

  it('keeps people without a rate last when the order is reversed', async () => {
    await openReport('Team monitor');

    await pressButton('Sort by Conversion');
    await pressButton('Conversion, highest first');

    expect(await listTeamNames()).toEqual(['Maya Doyle', 'Conor Walsh', 'Aoife Byrne']);
  });
});

describe('process quality', () => {
  it.each([
    ['director@showlane.test', 1],
    ['manager@showlane.test', 0],
  ])('offers %s %i flag buttons', async (email, expectedCount) => {
    await openReport('Process quality', { email });
    await screen.findByText('25%, against 40% for East');

    expect(screen.queryAllByRole('button', { name: 'Raise a flag' })).toHaveLength(expectedCount);
  });
});

describe('report generator', () => {
  it('asks for at least one metric', async () => {
    await openReportBuilder();
    for (const name of ['Sales', 'Revenue', 'Conversion']) await pressControl('checkbox', name);

    await pressButton('Run report');

    expect(await screen.findByText('Choose at least one figure.')).toBeOnTheScreen();
  });

  it('runs a cancelled report again on request', async () => {
    const fakeApi = await openReportBuilder();
    fakeApi.setHandler('POST /reports/custom', () => new Promise(() => {}));
    await pressButton('Run report');
    await pressButton('Cancel');
    fakeApi.setHandler('POST /reports/custom', () => REPORT);

    await pressButton('Run again');

    expect(await screen.findByLabelText('Total, Sales: 6')).toBeOnTheScreen();
  });

  it('charts the metric whose total is pressed', async () => {
    await openReportBuilder();
    await pressButton('Run report');

    await pressControl('radio', /^Revenue/);

    expect(await screen.findByText('Revenue by salesperson')).toBeOnTheScreen();
  });

  it('sorts by a remaining metric after the sorted one is removed', async () => {
    await openReportBuilder();
    await pressButton('Run report');
    await screen.findByText('Sales by salesperson');
    await pressButton('More actions');
    await pressButton('Change report');

    await pressControl('checkbox', 'Sales');
    await pressButton('Run report');

    expect(await screen.findByText('Revenue by salesperson')).toBeOnTheScreen();
  });

  it('keeps the typed name when saving fails', async () => {
    const fakeApi = await openReportBuilder();
    fakeApi.setHandler('POST /saved-reports', () => {
      throw new FakeApiError(500, 'internal_error');
    });
    await pressButton('Run report');
    await pressButton('Save report');
    await fillField('Report name', 'League table');

    await pressButton('Save report');

    expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('League table')).toBeOnTheScreen();
  });
});
