import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { colord } from 'colord';
import fc from 'fast-check';
import { DEFAULT_ACCENT_COLOUR, deriveAccentColours } from '../src/accounts/branding.js';

const MIN_CONTRAST = 4.5;
const BRAND_EXAMPLES = [['#0B2A5B'], ['#FFD400'], ['#000000'], ['#FFFFFF']];

const channelArbitrary = fc.integer({ min: 0, max: 255 });
const colourArbitrary = fc
  .record({ r: channelArbitrary, g: channelArbitrary, b: channelArbitrary })
  .map((channels) => colord({ ...channels }).toHex());

const assertReadableForAnyBrand = (selectColourPair) =>
  fc.assert(
    fc.property(colourArbitrary, (brandColour) => {
      const [foreground, background] = selectColourPair(deriveAccentColours(brandColour));
      return colord(foreground).contrast(background) >= MIN_CONTRAST;
    }),
    { seed: 1, examples: BRAND_EXAMPLES },
  );

describe('deriveAccentColours', () => {
  it('keeps a brand colour that is already readable', () => {
    assert.equal(deriveAccentColours(DEFAULT_ACCENT_COLOUR).accent, DEFAULT_ACCENT_COLOUR);
  });

  it('shows a black brand as white on dark surfaces', () => {
    assert.equal(deriveAccentColours('#000000').accentOnDark, '#FFFFFF');
  });

  it('makes the label of a button readable', () => {
    assertReadableForAnyBrand(({ onAccent, accent }) => [onAccent, accent]);
  });

  it('makes accent text readable on the light sheet', () => {
    assertReadableForAnyBrand(({ accentText }) => [accentText, '#F6F7F9']);
  });

  it('makes the accent readable on the dark header', () => {
    assertReadableForAnyBrand(({ accentOnDark }) => [accentOnDark, '#1A1A1A']);
  });
});
