import type { FeatureRoutes } from '../routeTypes';

export type CrewParams = Record<never, 'crew'>;

export const crewRoutes: FeatureRoutes<keyof CrewParams> = { sections: [], stackScreens: [] };
