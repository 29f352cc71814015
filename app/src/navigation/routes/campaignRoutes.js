export const CAMPAIGN_ROUTES = [];
