import { createInstance } from 'i18next';
import merge from 'lodash/merge';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import activities from './en/activities.json';
import administration from './en/administration.json';
import auth from './en/auth.json';
import calendar from './en/calendar.json';
import campaigns from './en/campaigns.json';
import common from './en/common.json';
import fleet from './en/fleet.json';
import management from './en/management.json';
import news from './en/news.json';
import outbox from './en/outbox.json';
import pipeline from './en/pipeline.json';
import privacy from './en/privacy.json';
import prospects from './en/prospects.json';
import quotes from './en/quotes.json';
import reports from './en/reports.json';
import stock from './en/stock.json';
import today from './en/today.json';

// The files are merged, so each feature keeps its own `errors` and `fieldErrors` with its text.
const english = merge(
  {},
  common,
  account,
  activities,
  administration,
  auth,
  calendar,
  campaigns,
  fleet,
  management,
  news,
  outbox,
  pipeline,
  privacy,
  prospects,
  quotes,
  reports,
  stock,
  today,
);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React Native renders text, never HTML.
  interpolation: { escapeValue: false },
});
