import { OFFICE_ROLES, ROLES } from '@finish-tally/core/schemas/user';
import { ClockScreen } from '../../screens/crew/clock/ClockScreen';
import { TimeEntryScreen } from '../../screens/crew/timeLog/TimeEntryScreen';
import { OwnTimeLogScreen, UserTimeLogScreen } from '../../screens/crew/timeLog/TimeLogScreen';
import { DashboardScreen } from '../../screens/office/dashboard/DashboardScreen';
import type { FeatureRoutes } from '../routeTypes';

export type ClockParams = {
  UserTimeLog: { userId: string; date?: string };
  TimeEntry: { timeEntryId: string };
};

export const clockRoutes: FeatureRoutes<keyof ClockParams> = {
  sections: [
    { name: 'today', roles: OFFICE_ROLES, component: DashboardScreen },
    { name: 'clock', roles: ROLES, component: ClockScreen },
    { name: 'time-log', roles: ROLES, component: OwnTimeLogScreen },
  ],
  stackScreens: [
    { name: 'UserTimeLog', path: 'crew/:userId/time-log', roles: OFFICE_ROLES, component: UserTimeLogScreen },
    { name: 'TimeEntry', path: 'time-entries/:timeEntryId', roles: ROLES, component: TimeEntryScreen },
  ],
};
