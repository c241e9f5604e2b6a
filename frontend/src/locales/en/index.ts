import { auth } from './auth';
import { clock } from './clock';
import { common } from './common';
import { corrections } from './corrections';
import { crew } from './crew';
import { dashboard } from './dashboard';
import { invoices } from './invoices';
import { notifications } from './notifications';
import { payApplications } from './payApplications';
import { payroll } from './payroll';
import { projects } from './projects';
import { proposals } from './proposals';
import { receipts } from './receipts';
import { reports } from './reports';
import { schedule } from './schedule';
import { settings } from './settings';

export const en = {
  ...common,
  ...auth,
  ...clock,
  ...dashboard,
  ...projects,
  ...crew,
  ...corrections,
  ...schedule,
  ...notifications,
  ...receipts,
  ...proposals,
  ...invoices,
  ...payApplications,
  ...payroll,
  ...reports,
  ...settings,
  errors: {
    ...common.errors,
    ...auth.errors,
    ...clock.errors,
    ...projects.errors,
    ...crew.errors,
    ...corrections.errors,
    ...schedule.errors,
    ...receipts.errors,
    ...proposals.errors,
    ...invoices.errors,
    ...payApplications.errors,
    ...payroll.errors,
    ...reports.errors,
    ...settings.errors,
  },
};
