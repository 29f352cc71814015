import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import {
  listConflictingOptions,
  listUnavailableLines,
  resolveConfiguration,
} from '../src/catalogue/configuration.js';
import { listModelSummaries } from '../src/catalogue/listModelSummaries.js';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const buildOption = (id, kind, price, excludes = []) => ({
  id,
  model_id: 'terra',
  kind,
  price,
  excludes,
});
const listIds = (options) => options.map((option) => option.id);

const SPORT = buildOption('sport', 'trim', '4900');
const BASE = buildOption('base', 'trim', '0', ['roof']);
const WHITE = buildOption('white', 'colour', '0', ['sport']);
const BLUE = buildOption('blue', 'colour', '750');
const TOW_BAR = buildOption('tow-bar', 'extra', '1300');
const EXHAUST = buildOption('exhaust', 'extra', '890', ['tow-bar']);
const ROOF = buildOption('roof', 'extra', '1450');
const OPTIONS = [TOW_BAR, EXHAUST, ROOF, SPORT, BASE, WHITE, BLUE];

const idsArbitrary = fc.shuffledSubarray(listIds(OPTIONS));
const optionsArbitrary = fc
  .tuple(
    ...OPTIONS.map((option) =>
      fc.subarray(listIds(OPTIONS), { maxLength: 2 }).map((excludes) => ({ ...option, excludes })),
    ),
  )
  .filter((options) => listValidSubsets(options).length > 0);

function listValidSubsets(options) {
  const subsets = options.reduce(
    (partial, option) => partial.flatMap((subset) => [subset, [...subset, option]]),
    [[]],
  );
  return subsets.filter(isValidConfiguration);
}

function isValidConfiguration(options) {
  const hasOneOf = (kind) => options.filter((option) => option.kind === kind).length === 1;
  const isExcluded = (option) =>
    options.some((other) => other !== option && other.excludes.includes(option.id));
  return hasOneOf('trim') && hasOneOf('colour') && !options.some(isExcluded);
}

describe('resolveConfiguration', () => {
  for (const [description, preferredIds, expectedIds] of [
    ['starts on the cheapest trim and colour', [], ['base', 'white']],
    ['keeps the earlier of two colours', ['blue', 'white'], ['base', 'blue']],
    [
      'keeps the earlier of two conflicting extras',
      ['tow-bar', 'exhaust'],
      ['base', 'white', 'tow-bar'],
    ],
    [
      'changes the trim and colour that an extra rules out',
      ['roof', 'base', 'white'],
      ['sport', 'blue', 'roof'],
    ],
    ['ignores an id that is no longer offered', ['withdrawn', 'blue'], ['base', 'blue']],
    ['counts a repeated id once', ['exhaust', 'exhaust'], ['base', 'white', 'exhaust']],
  ]) {
    it(description, () => {
      assert.deepEqual(listIds(resolveConfiguration(OPTIONS, preferredIds)), expectedIds);
    });
  }

  it('requires no trim or colour of a model that has none', () => {
    assert.deepEqual(resolveConfiguration([TOW_BAR, ROOF], ['roof']), [ROOF]);
  });

  it('returns a valid configuration for any exclusions and preferences', () => {
    fc.assert(
      fc.property(optionsArbitrary, idsArbitrary, (options, ids) =>
        isValidConfiguration(resolveConfiguration(options, ids)),
      ),
    );
  });

  it('reaches any option that some valid configuration has, from any selection', () => {
    fc.assert(
      fc.property(optionsArbitrary, idsArbitrary, (options, ids) =>
        listValidSubsets(options)
          .flat()
          .every((option) => resolveConfiguration(options, [option.id, ...ids]).includes(option)),
      ),
    );
  });

  it('leaves a valid configuration unchanged', () => {
    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        for (const subset of listValidSubsets(options)) {
          assert.deepEqual(
            new Set(resolveConfiguration(options, listIds(subset))),
            new Set(subset),
          );
        }
      }),
    );
  });
});

describe('listConflictingOptions', () => {
  it('finds an exclusion that the candidate declares', () => {
    assert.deepEqual(listConflictingOptions(EXHAUST, [BASE, TOW_BAR]), [TOW_BAR]);
  });

  it('finds an exclusion that only the selected option declares', () => {
    assert.deepEqual(listConflictingOptions(TOW_BAR, [BASE, EXHAUST]), [EXHAUST]);
  });

  it('ignores the trim that the candidate would replace', () => {
    assert.deepEqual(listConflictingOptions({ ...SPORT, excludes: ['base'] }, [BASE]), []);
  });
});

describe('listUnavailableLines', () => {
  for (const [description, optionIds, expectedIds] of [
    ['lists a withdrawn option', ['blue', 'withdrawn'], ['withdrawn']],
    ['lists the later of two options that now conflict', ['tow-bar', 'exhaust'], ['exhaust']],
  ]) {
    it(description, () => {
      const pricing = {
        option_ids: optionIds,
        lines: ['terra', ...optionIds].map((id) => ({ id })),
      };

      assert.deepEqual(listIds(listUnavailableLines(OPTIONS, pricing)), expectedIds);
    });
  }
});

describe('listModelSummaries', () => {
  it('includes the cheapest compatible trim and colour in from_price', () => {
    const catalogue = {
      models: [{ id: 'terra', base_price: '36900.00' }],
      options: [SPORT, WHITE, BLUE, TOW_BAR],
      sales_campaigns: [],
    };

    assert.equal(listModelSummaries(catalogue, '2027-01-08')[0].from_price, '42550.00');
  });
});
