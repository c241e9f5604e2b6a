import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createPayApplicationsRouter(_dependencies: Dependencies): Router {
  return Router();
}
