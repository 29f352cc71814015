import { ROUTE_BY_NAME } from './routes/allRoutes';

export const TAB_ROOT_ROUTE = 'TabRoot';

export const keepsTabBar = (routeName = TAB_ROOT_ROUTE) =>
  routeName === TAB_ROOT_ROUTE || Boolean(ROUTE_BY_NAME[routeName].keepsTabBar);
