import { ROLES } from '@finish-tally/core/schemas/user';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { FeatureRoutes } from '../routeTypes';

export const notificationRoutes: FeatureRoutes = {
  sections: [{ name: 'notifications', roles: ROLES, component: NotificationsScreen }],
  stackScreens: [],
};
