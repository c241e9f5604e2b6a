import { OFFICE_ROLES } from '@finish-tally/core/schemas/user';
import type { FeatureRoutes } from '@finish-tally/frontend/src/navigation/routeTypes';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { TimesheetsScreen } from '../screens/timesheets/TimesheetsScreen';

export const payrollRoutes: FeatureRoutes = {
  sections: [
    { name: 'timesheets', roles: OFFICE_ROLES, component: TimesheetsScreen },
    { name: 'reports', roles: OFFICE_ROLES, component: ReportsScreen },
  ],
  stackScreens: [],
};
