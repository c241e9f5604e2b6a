import { clockRoutes, type ClockParams } from './routes/clockRoutes';
import { correctionRoutes, type CorrectionParams } from './routes/correctionRoutes';
import { crewRoutes, type CrewParams } from './routes/crewRoutes';
import { invoiceRoutes, type InvoiceParams } from './routes/invoiceRoutes';
import { notificationRoutes } from './routes/notificationRoutes';
import { payStatementRoutes, type PayStatementParams } from './routes/payStatementRoutes';
import { projectRoutes, type ProjectParams } from './routes/projectRoutes';
import { proposalRoutes, type ProposalParams } from './routes/proposalRoutes';
import { receiptRoutes, type ReceiptParams } from './routes/receiptRoutes';
import { scheduleRoutes, type ScheduleParams } from './routes/scheduleRoutes';
import { settingsRoutes, type SettingsParams } from './routes/settingsRoutes';
import type { FeatureRoutes } from './routeTypes';

export type StackParams = ClockParams &
  ProjectParams &
  CrewParams &
  CorrectionParams &
  ScheduleParams &
  ReceiptParams &
  ProposalParams &
  InvoiceParams &
  PayStatementParams &
  SettingsParams;

export const APP_ROUTES: FeatureRoutes[] = [
  clockRoutes,
  projectRoutes,
  crewRoutes,
  correctionRoutes,
  scheduleRoutes,
  notificationRoutes,
  receiptRoutes,
  proposalRoutes,
  invoiceRoutes,
  payStatementRoutes,
  settingsRoutes,
];
