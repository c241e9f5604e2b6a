import { OFFICE_ROLES } from '@finish-tally/core/schemas/user';
import type { FeatureRoutes } from '@finish-tally/frontend/src/navigation/routeTypes';
import { IssueApplicationScreen } from '../screens/payApplications/IssueApplicationScreen';
import { PayApplicationFormScreen } from '../screens/payApplications/PayApplicationFormScreen';
import type { PayApplicationParams } from '../screens/payApplications/payApplicationNavigation';
import { PayApplicationScreen } from '../screens/payApplications/PayApplicationScreen';
import { PayApplicationsScreen } from '../screens/payApplications/PayApplicationsScreen';
import { ScheduleOfValuesScreen } from '../screens/payApplications/ScheduleOfValuesScreen';

const roles = OFFICE_ROLES;

export const payApplicationRoutes: FeatureRoutes<keyof PayApplicationParams> = {
  sections: [{ name: 'pay-applications', roles, component: PayApplicationsScreen }],
  stackScreens: [
    {
      name: 'NextPayApplication',
      path: 'pay-applications/next/:projectId',
      roles,
      component: PayApplicationFormScreen,
    },
    {
      name: 'ScheduleOfValues',
      path: 'pay-applications/schedule/:projectId',
      roles,
      component: ScheduleOfValuesScreen,
    },
    { name: 'PayApplication', path: 'pay-applications/:applicationId', roles, component: PayApplicationScreen },
    {
      name: 'IssuePayApplication',
      path: 'pay-applications/:applicationId/issue',
      roles,
      component: IssueApplicationScreen,
    },
  ],
};
