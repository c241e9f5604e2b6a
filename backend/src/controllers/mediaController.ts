import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createMediaRouter(_dependencies: Dependencies): Router {
  return Router();
}
