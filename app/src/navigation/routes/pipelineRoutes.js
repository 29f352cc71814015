export const PIPELINE_ROUTES = [];
