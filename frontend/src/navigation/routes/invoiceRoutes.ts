import type { FeatureRoutes } from '../routeTypes';

export type InvoiceParams = Record<never, 'invoice'>;

export const invoiceRoutes: FeatureRoutes<keyof InvoiceParams> = { sections: [], stackScreens: [] };
