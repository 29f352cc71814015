import { z } from './zod.js';

const MAX_MILEAGE_KM = 2_000_000;
const WHOLE_NUMBER_PATTERN = /^(\d+|\d{1,3}([.,\s]\d{3})+)$/;

function parseTypedNumber(input) {
  if (typeof input !== 'string') return input;
  const text = input.trim();
  return WHOLE_NUMBER_PATTERN.test(text) ? Number(text.replace(/\D/g, '')) : text;
}

/** An integer from `min` to `max`, given as a number or as typed text such as "64,000". */
export const buildWholeNumberField = (min, max) =>
  z.preprocess(parseTypedNumber, z.number().int().min(min).max(max));

export const mileageField = buildWholeNumberField(0, MAX_MILEAGE_KM);
