import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { updateUsedCarSchema } from '../src/stock/usedCarSchemas.js';

const parseField = (field, input) => updateUsedCarSchema.safeParse({ [field]: input });

describe('used car fields', () => {
  for (const [description, field, input, expectedValue] of [
    ['a VIN in lower case', 'vin', 'wvwzzzauzkw123456', 'WVWZZZAUZKW123456'],
    ['a VIN with spaces', 'vin', ' WVW ZZZAUZ\u00A0KW123456 ', 'WVWZZZAUZKW123456'],
    ['a VIN that fails the US check digit', 'vin', '11111111211111111', '11111111211111111'],
    ['a mileage with a thousands comma', 'mileage_km', '64,000', 64000],
    ['a mileage with a thousands point', 'mileage_km', '164.000', 164000],
    ['a mileage of zero', 'mileage_km', '0', 0],
    ['a typed year', 'year', '2019', 2019],
  ]) {
    it(`accept ${description}`, () => {
      assert.equal(parseField(field, input).data[field], expectedValue);
    });
  }

  for (const [description, field, input, expectedCode] of [
    ['a blank VIN', 'vin', '  ', 'required'],
    ['a VIN of 16 characters', 'vin', 'WVWZZZAUZKW12345', 'vin_length'],
    ['a VIN of 18 characters', 'vin', 'WVWZZZAUZKW1234567', 'vin_length'],
    ['a VIN with I', 'vin', 'WVWZZZAUZKW12345i', 'vin_excluded_letter'],
    ['a VIN with O', 'vin', 'WVWZZZAUZKW12345O', 'vin_excluded_letter'],
    ['a VIN with Q', 'vin', 'WVWZZZAUZKW12345Q', 'vin_excluded_letter'],
    ['a VIN with a letter that upper-cases to ASCII', 'vin', 'WVWZZZAUZKW1234ß', 'vin_characters'],
    ['a blank mileage', 'mileage_km', ' ', 'required'],
    ['a fractional mileage', 'mileage_km', '64.5', 'invalid'],
    ['a negative mileage', 'mileage_km', -1, 'too_small'],
    ['a two-digit year', 'year', '19', 'too_small'],
    ['a year after next year', 'year', new Date().getFullYear() + 3, 'future_year'],
  ]) {
    it(`refuse ${description}`, () => {
      assert.equal(parseField(field, input).error.issues[0].message, expectedCode);
    });
  }
});
