import pickBy from 'lodash/pickBy';

/** Returns the fields of `values` that are defined and differ from those of `record`. */
export const pickChangedValues = (values, record) =>
  pickBy(values, (value, field) => value !== undefined && value !== record[field]);
