import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createChangeOrdersRouter(_dependencies: Dependencies): Router {
  return Router();
}
