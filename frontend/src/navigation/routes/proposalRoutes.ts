import type { FeatureRoutes } from '../routeTypes';

export type ProposalParams = Record<never, 'proposal'>;

export const proposalRoutes: FeatureRoutes<keyof ProposalParams> = { sections: [], stackScreens: [] };
