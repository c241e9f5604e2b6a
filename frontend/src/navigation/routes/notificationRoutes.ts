import { ROLES } from '@finish-tally/core/schemas/user';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { FeatureRoutes } from '../routeTypes';

export type NotificationParams = Record<never, 'notification'>;

export const notificationRoutes: FeatureRoutes<keyof NotificationParams> = {
  sections: [{ name: 'notifications', roles: ROLES, component: NotificationsScreen }],
  stackScreens: [],
};
