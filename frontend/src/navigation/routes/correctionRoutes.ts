import type { FeatureRoutes } from '../routeTypes';

export type CorrectionParams = Record<never, 'correction'>;

export const correctionRoutes: FeatureRoutes<keyof CorrectionParams> = { sections: [], stackScreens: [] };
