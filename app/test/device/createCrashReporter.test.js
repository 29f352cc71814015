import { init as initSentry } from '@sentry/react-native';
import { createCrashReporter } from '../../src/services/device/createCrashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const SEARCH_BREADCRUMB = {
  category: 'xhr',
  data: {
    method: 'GET',
    status_code: 200,
    url: 'https://api.example.com/prospects?search_text=priya',
  },
};

function getSentryOptions() {
  createCrashReporter('https://key@sentry.example.com/1');
  return initSentry.mock.lastCall[0];
}

describe('createCrashReporter', () => {
  beforeEach(() => initSentry.mockClear());

  it('does not start Sentry without a DSN', () => {
    createCrashReporter(undefined);

    expect(initSentry).not.toHaveBeenCalled();
  });

  it('removes search text from a request breadcrumb', () => {
    const { data } = getSentryOptions().beforeBreadcrumb(SEARCH_BREADCRUMB);

    expect(data).toEqual({
      method: 'GET',
      status_code: 200,
      url: 'https://api.example.com/prospects',
    });
  });

  it.each([
    ['Cannot open mailto:priya@example.com', 'Cannot open [removed]'],
    ['Cannot open tel:+353850123456', 'Cannot open tel:[removed]'],
    ['Bad URL /prospects?search_text=priya', 'Bad URL /prospects[removed]'],
  ])('removes the personal data from the error message "%s"', (value, expected) => {
    const event = getSentryOptions().beforeSend({
      exception: { values: [{ type: 'Error', value }] },
    });

    expect(event.exception.values).toEqual([{ type: 'Error', value: expected }]);
  });

  it('removes every personal field from an event', () => {
    const event = getSentryOptions().beforeSend({
      user: { email: 'priya@example.com' },
      extra: { name: 'priya' },
      contexts: { device: { name: 'priya’s phone' } },
      breadcrumbs: [SEARCH_BREADCRUMB, { category: 'touch', message: 'Call priya' }],
    });

    expect(JSON.stringify(event)).not.toContain('priya');
  });
});
