import { OFFICE_ROLES } from '@finish-tally/core/schemas/user';
import { CompanyDetailsScreen } from '../../screens/office/settings/CompanyDetailsScreen';
import { PayRulesScreen } from '../../screens/office/settings/PayRulesScreen';
import { SettingsScreen } from '../../screens/office/settings/SettingsScreen';
import type { FeatureRoutes } from '../routeTypes';

export type SettingsParams = { CompanyDetails: undefined; PayRules: undefined };

export const settingsRoutes: FeatureRoutes<keyof SettingsParams> = {
  sections: [{ name: 'settings', roles: OFFICE_ROLES, component: SettingsScreen }],
  stackScreens: [
    { name: 'CompanyDetails', path: 'settings/company', roles: OFFICE_ROLES, component: CompanyDetailsScreen },
    { name: 'PayRules', path: 'settings/pay-rules', roles: OFFICE_ROLES, component: PayRulesScreen },
  ],
};
