export interface PlanOrderRow {
  id: string;
  companyId: string;
  orderedBy: string;
  monthlyPriceCents: number;
  workerLimit: number;
  orderedAt: string;
  /** Null for the company's current order. */
  endedAt: string | null;
}

interface TrialReminderRow {
  companyId: string;
  trialEndsAt: string;
}

declare module 'knex/types/tables' {
  interface Tables {
    planOrders: PlanOrderRow;
    trialReminders: TrialReminderRow;
  }
}
