export const QUOTE_ROUTES = [];
