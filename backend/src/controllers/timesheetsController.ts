import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createTimesheetsRouter(_dependencies: Dependencies): Router {
  return Router();
}
