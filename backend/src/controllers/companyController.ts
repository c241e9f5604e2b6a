import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createCompanyRouter(_dependencies: Dependencies): Router {
  return Router();
}
