import keyBy from 'lodash/keyBy';
import { ACCOUNT_ROUTES } from './accountRoutes';
import { ADMINISTRATION_ROUTES } from './administrationRoutes';
import { CAMPAIGN_ROUTES } from './campaignRoutes';
import { FLEET_ROUTES } from './fleetRoutes';
import { MANAGEMENT_ROUTES } from './managementRoutes';
import { NEWS_ROUTES } from './newsRoutes';
import { PIPELINE_ROUTES } from './pipelineRoutes';
import { PRIVACY_ROUTES } from './privacyRoutes';
import { PROSPECT_ROUTES } from './prospectRoutes';
import { QUOTE_ROUTES } from './quoteRoutes';
import { REPORT_ROUTES } from './reportRoutes';
import { STOCK_ROUTES } from './stockRoutes';

/**
 * Every stack holds every route, so a record opens in the tab where it was tapped. A route has a
 * `name` and a `component`, and may have:
 * - `keepsTabBar`: the bottom tabs stay, for a screen with no action bar.
 * - `isFullWindow`: it covers the rail and list too, for a screen that customers look at.
 * - `menu`: `{ group, icon, tone, titleKey, descriptionKey, permission }`, its entry in More.
 *   Entries keep this order within their group.
 */
export const ALL_ROUTES = [
  ...PROSPECT_ROUTES,
  ...QUOTE_ROUTES,
  ...STOCK_ROUTES,
  ...FLEET_ROUTES,
  ...MANAGEMENT_ROUTES,
  ...REPORT_ROUTES,
  ...PIPELINE_ROUTES,
  ...CAMPAIGN_ROUTES,
  ...NEWS_ROUTES,
  ...ADMINISTRATION_ROUTES,
  ...PRIVACY_ROUTES,
  ...ACCOUNT_ROUTES,
];

export const ROUTE_BY_NAME = keyBy(ALL_ROUTES, 'name');
