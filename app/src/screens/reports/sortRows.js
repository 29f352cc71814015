import orderBy from 'lodash/orderBy';

/** Sorts report rows by `metric`. Rows without a value go last in both directions. */
export const sortRows = (rows, metric, direction = 'desc') =>
  orderBy(rows, [(row) => row[metric] === null, (row) => Number(row[metric])], ['asc', direction]);
