import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createProposalsRouter(_dependencies: Dependencies): Router {
  return Router();
}
