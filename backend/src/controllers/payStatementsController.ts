import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createPayStatementsRouter(_dependencies: Dependencies): Router {
  return Router();
}
