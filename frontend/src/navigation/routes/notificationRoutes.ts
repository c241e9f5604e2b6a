import type { FeatureRoutes } from '../routeTypes';

export type NotificationParams = Record<never, 'notification'>;

export const notificationRoutes: FeatureRoutes<keyof NotificationParams> = { sections: [], stackScreens: [] };
