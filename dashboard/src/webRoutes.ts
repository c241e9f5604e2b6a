import type { FeatureRoutes } from '@finish-tally/frontend/src/navigation/routeTypes';

export const WEB_ROUTES: FeatureRoutes[] = [];
