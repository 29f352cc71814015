// A configuration is a list of one model's options: one trim and one colour where the model has
// them, any extras, and no two that exclude each other.
import sortBy from 'lodash/sortBy.js';
import { sumAmounts } from '../common/money.js';

const SINGLE_CHOICE_KINDS = ['trim', 'colour'];
const OPTION_KIND_ORDER = [...SINGLE_CHOICE_KINDS, 'extra'];

const hasExclusion = (first, second) =>
  first.excludes.includes(second.id) || second.excludes.includes(first.id);

const areAlternatives = (first, second) =>
  first.kind === second.kind && SINGLE_CHOICE_KINDS.includes(first.kind);

const isCompatibleWithAll = (option, otherOptions) =>
  otherOptions.every(
    (other) =>
      other.id === option.id || !(areAlternatives(option, other) || hasExclusion(option, other)),
  );

/** Lists every compatible choice of trim and colour, cheapest first. */
function listBaseConfigurations(modelOptions) {
  let bases = [[]];
  for (const kind of SINGLE_CHOICE_KINDS) {
    const choices = modelOptions.filter((option) => option.kind === kind);
    if (choices.length === 0) continue;
    bases = bases.flatMap((base) =>
      choices
        .filter((choice) => isCompatibleWithAll(choice, base))
        .map((choice) => [...base, choice]),
    );
  }
  return sortBy(bases, (base) => Number(sumAmounts(base.map((option) => option.price))));
}

/** Lists the `selectedOptions` that exclude `option`, except the trim or colour it would replace. */
export const listConflictingOptions = (option, selectedOptions) =>
  selectedOptions.filter(
    (selected) =>
      selected.id !== option.id &&
      !areAlternatives(option, selected) &&
      hasExclusion(option, selected),
  );

/**
 * Returns the valid configuration nearest to `preferredIds`, as options in quote order. Of two
 * incompatible ids the earlier is kept, and an id outside `modelOptions` is ignored. A missing
 * trim or colour is filled with the cheapest compatible one.
 */
export function resolveConfiguration(modelOptions, preferredIds = []) {
  let bases = listBaseConfigurations(modelOptions);
  const keptOptions = [];

  for (const id of preferredIds) {
    const option = modelOptions.find((candidate) => candidate.id === id);
    if (!option || !isCompatibleWithAll(option, keptOptions)) continue;
    const compatibleBases = bases.filter((base) => isCompatibleWithAll(option, base));
    if (compatibleBases.length === 0) continue;
    bases = compatibleBases;
    keptOptions.push(option);
  }

  const [cheapestBase = []] = bases;
  const selectedOptions = new Set([...cheapestBase, ...keptOptions]);
  return sortBy(
    modelOptions.filter((option) => selectedOptions.has(option)),
    (option) => OPTION_KIND_ORDER.indexOf(option.kind),
  );
}

/** Lists the option lines of an earlier `pricing` that `modelOptions` can no longer provide. */
export function listUnavailableLines(modelOptions, pricing) {
  const availableIds = resolveConfiguration(modelOptions, pricing.option_ids).map(({ id }) => id);
  return pricing.lines.filter(
    ({ id }) => pricing.option_ids.includes(id) && !availableIds.includes(id),
  );
}
