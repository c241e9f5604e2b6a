import type { FeatureRoutes } from '../routeTypes';

export type ScheduleParams = Record<never, 'schedule'>;

export const scheduleRoutes: FeatureRoutes<keyof ScheduleParams> = { sections: [], stackScreens: [] };
