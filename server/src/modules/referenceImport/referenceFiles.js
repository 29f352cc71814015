import { BODY_STYLES } from '@showlane/domain/catalogue/vehicleArtwork';
import { buildDateParser } from './parsing/dateCells.js';
import {
  buildCountParser,
  buildPercentageParser,
  buildPriceParser,
} from './parsing/numberCells.js';
import {
  buildChoiceParser,
  buildCodeListParser,
  buildColourParser,
  buildDescriptionParser,
  buildNameParser,
} from './parsing/textCells.js';

const BODY_STYLE_BY_SYNONYM = {
  hatch: 'hatchback',
  sedan: 'saloon',
  wagon: 'estate',
  crossover: 'suv',
};

export const CHOICES_BY_COLUMN = {
  body_style: BODY_STYLES,
  kind: ['trim', 'colour', 'extra'],
  level: ['national', 'region', 'dealer'],
};

const buildCampaignDateParser = ({ rows }) =>
  buildDateParser(rows.flatMap(({ starts, ends }) => [starts, ends]));

export const getFileName = (table) => `${table}.csv`;

/** An option's code is unique only within its model. Codes contain no line feed. */
export const buildOptionKey = (modelCode, optionCode) => `${modelCode}\n${optionCode}`;

/** Each column maps to the builder of its cell parser. */
export const REFERENCE_FILES = [
  {
    table: 'models',
    required: { code: buildNameParser, name: buildNameParser, base_price: buildPriceParser },
    optional: {
      body_style: () => buildChoiceParser(CHOICES_BY_COLUMN.body_style, BODY_STYLE_BY_SYNONYM),
      fuel_type: buildNameParser,
      power_kw: buildCountParser,
      seat_count: buildCountParser,
      cargo_volume_litres: buildCountParser,
    },
  },
  {
    table: 'options',
    required: {
      code: buildNameParser,
      model_code: buildNameParser,
      kind: () => buildChoiceParser(CHOICES_BY_COLUMN.kind, { color: 'colour' }),
      name: buildNameParser,
      price: buildPriceParser,
    },
    optional: {
      colour_hex: buildColourParser,
      description: buildDescriptionParser,
      excludes: buildCodeListParser,
    },
    getKey: (option) => buildOptionKey(option.model_code, option.code),
  },
  {
    table: 'sales_campaigns',
    required: {
      code: buildNameParser,
      name: buildNameParser,
      discount_pct: buildPercentageParser,
      starts: buildCampaignDateParser,
      ends: buildCampaignDateParser,
    },
    optional: { model_code: buildNameParser },
    mayBeEmpty: true,
  },
  {
    table: 'fleet_customers',
    required: { code: buildNameParser, company: buildNameParser, fleet_size: buildCountParser },
  },
  {
    table: 'organisations',
    required: {
      code: buildNameParser,
      name: buildNameParser,
      level: () => buildChoiceParser(CHOICES_BY_COLUMN.level),
    },
    optional: { parent_code: buildNameParser },
  },
];
