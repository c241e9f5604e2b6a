import { OFFICE_ROLES, ROLES } from '@finish-tally/core/schemas/user';
import { PayRunScreen } from '../../screens/office/payRun/PayRunScreen';
import { PayStatementScreen } from '../../screens/crew/payStatements/PayStatementScreen';
import { PayStatementsScreen } from '../../screens/crew/payStatements/PayStatementsScreen';
import type { FeatureRoutes } from '../routeTypes';

export type PayStatementParams = {
  PayRun: { from: string; to: string; userId?: string } | undefined;
  PayStatement: { payStatementId: string };
};

export const payStatementRoutes: FeatureRoutes<keyof PayStatementParams> = {
  sections: [{ name: 'pay-statements', roles: ROLES, component: PayStatementsScreen }],
  stackScreens: [
    { name: 'PayRun', path: 'pay-statements/issue', roles: OFFICE_ROLES, component: PayRunScreen },
    { name: 'PayStatement', path: 'pay-statements/:payStatementId', roles: ROLES, component: PayStatementScreen },
  ],
};
