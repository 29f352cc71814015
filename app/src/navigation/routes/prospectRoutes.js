export const PROSPECT_ROUTES = [];
