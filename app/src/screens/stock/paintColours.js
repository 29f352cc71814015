import findKey from 'lodash/findKey';
import { i18n } from '../../locales/i18n';

/** The colours that the form offers, by their key under stock.colours in the translations. */
export const PAINT_COLOURS = {
  white: '#ECEEF0',
  silver: '#B8BEC6',
  grey: '#5B6570',
  black: '#17181C',
  blue: '#1F4E9C',
  green: '#2F5D50',
  red: '#C1272D',
  orange: '#E06A1F',
  yellow: '#E8B10C',
  beige: '#C9B797',
  brown: '#5E4030',
  purple: '#55347A',
};

/** Returns the name of `colourHex`, or undefined if it is not one of PAINT_COLOURS. */
export function getColourName(colourHex) {
  const colourKey = findKey(PAINT_COLOURS, (hex) => hex === colourHex);
  return colourKey && i18n.t(`stock.colours.${colourKey}`);
}
