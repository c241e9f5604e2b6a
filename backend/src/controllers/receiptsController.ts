import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createReceiptsRouter(_dependencies: Dependencies): Router {
  return Router();
}
