import pg from 'pg';

const INSTANT_KEY = /_at$|^start$|^end$/;
const JSON_INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+[+-]\d\d:\d\d$/;

// PostgreSQL writes an instant inside JSON in its own time zone and with no fixed precision.
const reviveInstant = (key, value) =>
  INSTANT_KEY.test(key) && JSON_INSTANT.test(value) ? new Date(value) : value;

export const typeParsers = new pg.TypeOverrides();

// A date stays YYYY-MM-DD so that it never passes through a time zone. Counts fit a Number.
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
typeParsers.setTypeParser(pg.types.builtins.JSON, (text) => JSON.parse(text, reviveInstant));
