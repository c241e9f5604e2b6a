import { OFFICE_ROLES, ROLES } from '@finish-tally/core/schemas/user';
import { FinishReceiptScreen, NewReceiptScreen } from '../../screens/crew/receipts/capture/CaptureScreen';
import { ReceiptScreen } from '../../screens/crew/receipts/detail/ReceiptScreen';
import { MyReceiptsScreen } from '../../screens/crew/receipts/list/MyReceiptsScreen';
import { ReceiptFeedScreen } from '../../screens/office/receipts/ReceiptFeedScreen';
import type { FeatureRoutes } from '../routeTypes';

export type ReceiptParams = {
  NewReceipt: { projectId?: string } | undefined;
  FinishReceipt: { receiptId: string };
  Receipt: { receiptId: string };
};

export const receiptRoutes: FeatureRoutes<keyof ReceiptParams> = {
  sections: [
    { name: 'receipts', roles: ['worker'], component: MyReceiptsScreen },
    { name: 'receipts', roles: OFFICE_ROLES, component: ReceiptFeedScreen },
  ],
  stackScreens: [
    { name: 'NewReceipt', path: 'receipts/new', roles: ROLES, component: NewReceiptScreen },
    { name: 'FinishReceipt', path: 'receipts/:receiptId/finish', roles: ROLES, component: FinishReceiptScreen },
    { name: 'Receipt', path: 'receipts/:receiptId', roles: ROLES, component: ReceiptScreen },
  ],
};
