import { colord } from 'colord';
import { COUPE_SVG } from './artwork/coupeSvg.js';
import { ESTATE_SVG } from './artwork/estateSvg.js';
import { HATCHBACK_SVG } from './artwork/hatchbackSvg.js';
import { SALOON_SVG } from './artwork/saloonSvg.js';
import { SUV_SVG } from './artwork/suvSvg.js';
import { VAN_SVG } from './artwork/vanSvg.js';

const SVG_BY_BODY_STYLE = {
  hatchback: HATCHBACK_SVG,
  saloon: SALOON_SVG,
  estate: ESTATE_SVG,
  suv: SUV_SVG,
  coupe: COUPE_SVG,
  van: VAN_SVG,
};
const DEFAULT_BODY_STYLE = 'saloon';

export const DEFAULT_PAINT = '#9AA3AE';
export const BODY_STYLES = Object.keys(SVG_BY_BODY_STYLE);
export const VEHICLE_ASPECT_RATIO = 2.5;

export const isLightPaint = (colourHex) => colord(colourHex).isLight();

/**
 * Returns the SVG of a car in its paint. `instanceId` goes into the gradient and clip ids, and
 * must differ between cars drawn in one document.
 */
export const buildVehicleSvg = ({ bodyStyle, colourHex, instanceId }) =>
  SVG_BY_BODY_STYLE[bodyStyle ?? DEFAULT_BODY_STYLE]
    .replaceAll('currentColor', colourHex ?? DEFAULT_PAINT)
    .replaceAll('INSTANCE_ID', instanceId);
