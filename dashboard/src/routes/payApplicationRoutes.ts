import type { FeatureRoutes } from '@finish-tally/frontend/src/navigation/routeTypes';

export const payApplicationRoutes: FeatureRoutes = { sections: [], stackScreens: [] };
