import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createInvoicePaymentsRouter(_dependencies: Dependencies): Router {
  return Router();
}
