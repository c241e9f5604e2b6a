import { OFFICE_ROLES, ROLES } from '@finish-tally/core/schemas/user';
import { CrewScreen } from '../../screens/office/crew/CrewScreen';
import { EditUserScreen } from '../../screens/office/crew/EditUserScreen';
import { InviteUserScreen } from '../../screens/office/crew/InviteUserScreen';
import { EditPayRateScreen, NewPayRateScreen } from '../../screens/office/crew/PayRateFormScreen';
import { UserScreen } from '../../screens/office/crew/UserScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import type { FeatureRoutes } from '../routeTypes';

export type CrewParams = {
  InviteUser: undefined;
  User: { userId: string };
  EditUser: { userId: string };
  NewPayRate: { userId: string };
  EditPayRate: { userId: string; payRateId: string };
};

export const crewRoutes: FeatureRoutes<keyof CrewParams> = {
  sections: [
    { name: 'crew', roles: OFFICE_ROLES, component: CrewScreen },
    { name: 'profile', roles: ROLES, component: ProfileScreen },
  ],
  stackScreens: [
    { name: 'InviteUser', path: 'crew/invite', roles: OFFICE_ROLES, component: InviteUserScreen },
    { name: 'User', path: 'crew/:userId', roles: OFFICE_ROLES, component: UserScreen },
    { name: 'EditUser', path: 'crew/:userId/edit', roles: OFFICE_ROLES, component: EditUserScreen },
    { name: 'NewPayRate', path: 'crew/:userId/rate', roles: OFFICE_ROLES, component: NewPayRateScreen },
    { name: 'EditPayRate', path: 'crew/:userId/rate/:payRateId', roles: OFFICE_ROLES, component: EditPayRateScreen },
  ],
};
