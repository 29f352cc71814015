export const MANAGEMENT_ROUTES = [];
