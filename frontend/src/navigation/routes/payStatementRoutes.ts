import type { FeatureRoutes } from '../routeTypes';

export type PayStatementParams = Record<never, 'payStatement'>;

export const payStatementRoutes: FeatureRoutes<keyof PayStatementParams> = { sections: [], stackScreens: [] };
