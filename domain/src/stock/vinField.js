import { z } from '../validation/zod.js';

export const VIN_LENGTH = 17;
export const MAX_TYPED_VIN_LENGTH = 60;

export const removeVinSpaces = (text) => text.replace(/\s/g, '');

/**
 * A VIN as typed, output in upper case without spaces. The ninth character is not verified:
 * it is a check digit only in some markets.
 */
export const vinField = z
  .string()
  .max(MAX_TYPED_VIN_LENGTH, 'vin_length')
  .overwrite(removeVinSpaces)
  .min(1)
  .regex(/^[A-Za-z0-9]*$/, 'vin_characters')
  .toUpperCase()
  .regex(/^[^IOQ]*$/, 'vin_excluded_letter')
  .refine((vin) => vin.length === VIN_LENGTH, 'vin_length');
