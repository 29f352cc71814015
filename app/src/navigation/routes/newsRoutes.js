export const NEWS_ROUTES = [];
