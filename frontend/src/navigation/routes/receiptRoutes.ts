import type { FeatureRoutes } from '../routeTypes';

export type ReceiptParams = Record<never, 'receipt'>;

export const receiptRoutes: FeatureRoutes<keyof ReceiptParams> = { sections: [], stackScreens: [] };
