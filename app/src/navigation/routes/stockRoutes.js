export const STOCK_ROUTES = [];
