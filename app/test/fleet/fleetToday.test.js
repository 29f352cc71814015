import { screen } from '@testing-library/react-native';
import { buildToday } from '../support/records';
import { pressButton, renderSignedInApp } from '../support/renderApp';
import { ENDED_VALUES, getRequestBody, OUT_VALUES, startFleetApi } from './fleetFixtures';

describe('Today', () => {
  it('calls the customer of an overdue car', async () => {
    const fakeApi = await startFleetApi({ ...OUT_VALUES, ...ENDED_VALUES });
    fakeApi.setHandler('GET /today', () => buildToday({ overdue_bookings: [fakeApi.booking] }));
    const { links } = await renderSignedInApp(fakeApi);

    await pressButton('Call Owen Daly');

    expect(links.openUrl).toHaveBeenCalledWith('tel:+353850123456');
  });

  it('cancels a missed booking as a no-show once confirmed', async () => {
    const fakeApi = await startFleetApi(ENDED_VALUES);
    fakeApi.setHandler('GET /today', () => buildToday({ missed_bookings: [fakeApi.booking] }));
    await renderSignedInApp(fakeApi);

    await pressButton('No-show');
    await pressButton('Mark as no-show');
    await screen.findByText('Marked as a no-show');

    expect(getRequestBody(fakeApi, 'POST /bookings/:id/cancel')).toEqual({
      no_show: true,
    });
  });

  it("offers no rebooking of a closed prospect's test drive", async () => {
    const fakeApi = await startFleetApi({ ...ENDED_VALUES, prospect_closed_at: new Date() });
    fakeApi.setHandler('GET /today', () => buildToday({ missed_bookings: [fakeApi.booking] }));
    await renderSignedInApp(fakeApi);

    await screen.findByRole('button', { name: 'No-show' });

    expect(screen.queryByRole('button', { name: 'Rebook' })).toBeNull();
  });
});
