import Big from 'big.js';
import { roundAmount } from '../common/money.js';

/** The asking price less the appraisal, or null unless the car has both. */
export const calculateMargin = ({ asking, appraisal }) =>
  asking && appraisal ? roundAmount(new Big(asking).minus(appraisal)) : null;
