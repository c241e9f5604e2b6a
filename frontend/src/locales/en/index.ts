import { auth } from './auth';
import { clock } from './clock';
import { common } from './common';
import { dashboard } from './dashboard';
import { projects } from './projects';

export const en = {
  ...common,
  ...auth,
  ...clock,
  ...dashboard,
  ...projects,
  errors: { ...common.errors, ...auth.errors, ...clock.errors, ...projects.errors },
};
