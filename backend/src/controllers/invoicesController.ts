import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createInvoicesRouter(_dependencies: Dependencies): Router {
  return Router();
}
