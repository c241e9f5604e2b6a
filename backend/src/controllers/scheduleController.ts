import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createScheduleRouter(_dependencies: Dependencies): Router {
  return Router();
}
