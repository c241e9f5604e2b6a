import type { FeatureRoutes } from '@finish-tally/frontend/src/navigation/routeTypes';

export const payrollRoutes: FeatureRoutes = { sections: [], stackScreens: [] };
