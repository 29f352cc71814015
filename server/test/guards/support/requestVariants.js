import cloneDeep from 'lodash/cloneDeep.js';
import set from 'lodash/set.js';
import truncate from 'lodash/truncate.js';
import { listSchemaFields } from './listSchemaFields.js';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const JSON_HEADERS = { 'content-type': 'application/json' };
const OVERSIZED_JSON = JSON.stringify({ padding: 'x'.repeat(300 * 1024) });

const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

const INVALID_TEXTS = ['a\0b', '9'.repeat(30_000)];
const INVALID_PATH_PARAMETERS = ['unknown', 'a%00b', '%E0%A4%A', '9'.repeat(500)];

// A query string holds only text, and a repeated parameter is its only wrong type.
const INVALID_VALUES_BY_PART = {
  query: [...INVALID_TEXTS, ['1', '2']],
  body: [...INVALID_TEXTS, 'a\uD800b', { nested: [] }, [[true]], 1e30, -1, 2 ** 31],
};

const INVALID_VALUES_BY_KIND = {
  integer: ['1e30', '-1', '1.5', 'NaN'],
  date: ['2024-02-30', '2024-13-01', '0000-01-01', '9999-12-31', 'infinity'],
  'date-time': [
    '2024-02-30T10:00:00Z',
    '2024-06-01T25:00:00Z',
    '0000-01-01T00:00:00Z',
    '2024-06-01T10:00:00',
  ],
  cursor: [
    '%%%',
    encodeCursor(null),
    encodeCursor([]),
    encodeCursor(['2024-02-30T10:00:00Z', 'not an id']),
    encodeCursor(['a\0b', UNKNOWN_ID]),
    encodeCursor([1e30, UNKNOWN_ID]),
  ],
};

// A schema may accept these, and the route's rules and SQL then have to cope with them.
const BOUNDARY_VALUES_BY_PART = { query: [''], body: [null, ' '] };

const BOUNDARY_VALUES_BY_KIND = {
  array: [[]],
  boolean: [true, false],
  date: ['1990-01-01', '2100-12-31'],
  'date-time': ['1990-01-01T00:00:00+23:59', '2100-12-31T23:59:59-23:59'],
  string: ['0', '99999999.99', `%_\\'"(<$&`],
  uuid: [UNKNOWN_ID],
};

function listFieldVariants(route, example, listValues) {
  const schemasByPart = { query: route.schema.querystring, body: route.schema.body };
  return Object.entries(schemasByPart).flatMap(([part, schema]) =>
    listSchemaFields(schema).flatMap((field) =>
      listValues(part, field).map((value) => ({
        ...set(cloneDeep(example), [part, ...field.path], value),
        title: `${part}.${field.path.join('.')} = ${truncate(JSON.stringify(value))}`,
      })),
    ),
  );
}

const listInvalidValues = (part, { path, kind }) => [
  ...INVALID_VALUES_BY_PART[part],
  ...(INVALID_VALUES_BY_KIND[path[0] === 'cursor' ? 'cursor' : kind] ?? []),
];

const listBoundaryValues = (part, { kind, declaredValues }) => [
  ...BOUNDARY_VALUES_BY_PART[part],
  ...(declaredValues ?? BOUNDARY_VALUES_BY_KIND[kind] ?? []),
];

function listInvalidBodies(route, example) {
  if (route.method === 'GET') return [];
  if (example.ignoresBody) return [OVERSIZED_JSON];
  return [OVERSIZED_JSON, '{"name":', ...(route.schema.body ? ['[]', '"text"', '1'] : [])];
}

/** Lists copies of `example` with one invalid part each, which their `title` names. */
export const listInvalidRequests = (route, example) => [
  ...listFieldVariants(route, example, listInvalidValues),
  ...(example.id ? INVALID_PATH_PARAMETERS : []).map((id) => ({
    ...example,
    id,
    title: `path parameter ${truncate(id)}`,
  })),
  ...listInvalidBodies(route, example).map((body) => ({
    ...example,
    body,
    headers: JSON_HEADERS,
    title: `body ${truncate(body)}`,
  })),
];

/** Lists copies of `example` with one blank, extreme or unknown value each. */
export const listBoundaryRequests = (route, example) =>
  listFieldVariants(route, example, listBoundaryValues);
