// Hermes lacks the plural rules that i18next needs. Each polyfill depends on those above it.
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { tzOffset } from '@date-fns/tz';

// An uninhabited zone, because tzOffset keeps the formatter that it first builds for a zone.
const PROBE = { timeZone: 'Antarctica/Troll', date: new Date('2020-07-01'), offsetMinutes: 120 };

// Hermes asks the system for time zone offsets. The polyfill is slow to load and to call, so only
// a device that gives a wrong answer runs it.
if (tzOffset(PROBE.timeZone, PROBE.date) !== PROBE.offsetMinutes) {
  require('@formatjs/intl-datetimeformat/polyfill-force.js');
  require('@formatjs/intl-datetimeformat/locale-data/en.js');
  require('@formatjs/intl-datetimeformat/add-all-tz.js');
}
