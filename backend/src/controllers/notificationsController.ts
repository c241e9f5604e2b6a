import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createNotificationsRouter(_dependencies: Dependencies): Router {
  return Router();
}
