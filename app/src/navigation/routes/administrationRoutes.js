export const ADMINISTRATION_ROUTES = [];
