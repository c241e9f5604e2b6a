import { OFFICE_ROLES } from '@finish-tally/core/schemas/user';
import { InvoiceScreen } from '../../screens/office/invoices/detail/InvoiceScreen';
import { NewPaymentScreen } from '../../screens/office/invoices/detail/NewPaymentScreen';
import { EditInvoiceScreen, NewInvoiceScreen } from '../../screens/office/invoices/editor/InvoiceFormScreen';
import { InvoicesScreen } from '../../screens/office/invoices/InvoicesScreen';
import type { FeatureRoutes } from '../routeTypes';

export type InvoiceParams = {
  NewInvoice: { projectId: string };
  Invoice: { invoiceId: string };
  EditInvoice: { invoiceId: string };
  NewInvoicePayment: { invoiceId: string };
};

export const invoiceRoutes: FeatureRoutes<keyof InvoiceParams> = {
  sections: [{ name: 'invoices', roles: OFFICE_ROLES, component: InvoicesScreen }],
  stackScreens: [
    { name: 'NewInvoice', path: 'invoices/new/:projectId', roles: OFFICE_ROLES, component: NewInvoiceScreen },
    { name: 'Invoice', path: 'invoices/:invoiceId', roles: OFFICE_ROLES, component: InvoiceScreen },
    { name: 'EditInvoice', path: 'invoices/:invoiceId/edit', roles: OFFICE_ROLES, component: EditInvoiceScreen },
    {
      name: 'NewInvoicePayment',
      path: 'invoices/:invoiceId/payment',
      roles: OFFICE_ROLES,
      component: NewPaymentScreen,
    },
  ],
};
