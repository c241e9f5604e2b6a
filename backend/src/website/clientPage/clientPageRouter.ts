import { Router } from 'express';
import type { Dependencies } from '../../dependencies';

export function createClientPageRouter(_dependencies: Dependencies): Router {
  return Router();
}
