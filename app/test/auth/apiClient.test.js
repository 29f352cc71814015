import { createApiClient } from '../../src/services/api/createApiClient';
import { describeError } from '../../src/utils/describeError';
import { FakeApiError } from '../support/fakeApiErrors';
import { startFakeApi } from '../support/startFakeApi';

const createClient = (apiUrl) => createApiClient({ config: { apiUrl }, onError: jest.fn() });

describe('a slow server', () => {
  it('is given 15 seconds', () => {
    expect(createClient('https://api.example.com').defaults.timeout).toBe(15_000);
  });

  it('ends in a message that asks to try again', async () => {
    const fakeApi = await startFakeApi();
    fakeApi.setHandler('POST /auth/sign-in', () => new Promise(() => {}));

    const message = await createClient(fakeApi.url)
      .post('/auth/sign-in', {}, { timeout: 1 })
      .catch(describeError);

    expect(message).toBe('Showlane is taking too long to answer. Please try again.');
  });
});

describe('a refused file download', () => {
  it("rejects with the server's error code", async () => {
    const fakeApi = await startFakeApi();
    fakeApi.setHandler('GET /quotes/:id/pdf', () => {
      throw new FakeApiError(410, 'prospect_erased');
    });

    const download = createClient(fakeApi.url).get('/quotes/1/pdf', {
      responseType: 'arraybuffer',
    });

    await expect(download).rejects.toMatchObject({ code: 'prospect_erased' });
  });
});
