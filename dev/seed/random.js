import { faker } from '@faker-js/faker/locale/en_IE';

const RANDOM_SEED = 20270109;

export { faker };

export const resetRandomSequence = () => faker.seed(RANDOM_SEED);

export const generateId = () => faker.string.uuid();

export const pickBoolean = (probability) => faker.datatype.boolean(probability);

export const pickInteger = (min, max, multipleOf = 1) => faker.number.int({ min, max, multipleOf });

export const pickElement = (elements) => faker.helpers.arrayElement(elements);

/** Picks a key of `weightsByKey` with a probability proportional to its weight. */
export const pickWeightedKey = (weightsByKey) =>
  faker.helpers.weightedArrayElement(
    Object.entries(weightsByKey).map(([value, weight]) => ({ value, weight })),
  );
