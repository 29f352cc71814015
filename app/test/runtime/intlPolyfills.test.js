const NODE_INTL = Intl;
const SUMMER_INSTANT = '2027-07-01T10:00:00Z';

class HermesNumberFormat extends Intl.NumberFormat {
  formatToParts = undefined;
}

class OffsetlessDateTimeFormat extends Intl.DateTimeFormat {
  constructor(locale, options) {
    super(locale, { ...options, timeZoneName: undefined });
  }
}

/** Loads the polyfills over the parts of Intl that Hermes has, and returns a market's formatters. */
function loadFormatters({ DateTimeFormat = NODE_INTL.DateTimeFormat, locale = 'en-IE' } = {}) {
  const { getCanonicalLocales, Collator } = NODE_INTL;
  globalThis.Intl = {
    getCanonicalLocales,
    Collator,
    DateTimeFormat,
    NumberFormat: HermesNumberFormat,
  };
  jest.resetModules();
  require('../../intlPolyfills');
  const { createFormatters } = require('@showlane/domain/common/formatters');
  return createFormatters({ currency: 'EUR', locale }, 'Europe/Dublin');
}

afterEach(() => {
  globalThis.Intl = NODE_INTL;
});

describe('intlPolyfills', () => {
  it('adds plural rules', () => {
    loadFormatters();

    expect(new Intl.PluralRules('en').select(1)).toBe('one');
  });

  it("formats prices in the market's own locale", () => {
    const { formatMoney } = loadFormatters({ locale: 'de-DE' });

    expect(formatMoney('41657.50')).toBe('41.657,50\u00A0€');
  });

  it('keeps a DateTimeFormat that knows time zone offsets', () => {
    loadFormatters();

    expect(Intl.DateTimeFormat).toBe(NODE_INTL.DateTimeFormat);
  });

  it('gives local times on a device that does not know time zone offsets', () => {
    const { formatTime } = loadFormatters({ DateTimeFormat: OffsetlessDateTimeFormat });

    expect(formatTime(SUMMER_INSTANT)).toBe('11:00');
  });
});
