export const FLEET_ROUTES = [];
