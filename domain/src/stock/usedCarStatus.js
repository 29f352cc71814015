/** In the order that a car passes through them. */
export const USED_CAR_STATUSES = ['appraised', 'in_stock', 'reserved', 'sold'];

/** The cars that have an asking price and make up the stock value. */
export const FOR_SALE_STATUSES = ['in_stock', 'reserved'];

export const isForSale = (car) => FOR_SALE_STATUSES.includes(car.status);

/** Returns the statuses that a list's `status` filter selects: "current", or one status. */
export const expandUsedCarStatusFilter = (statusFilter) =>
  statusFilter === 'current' ? ['appraised', ...FOR_SALE_STATUSES] : [statusFilter];
