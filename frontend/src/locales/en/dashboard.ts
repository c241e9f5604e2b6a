export const dashboard = {
  dashboard: {
    laborCostToday: 'Labor cost today',
    attendance: '{{openCount}} of {{crewCount}} on the clock',
    onTheClock: 'On the clock',
    myClock: 'My clock',
    nobodyTitle: 'Nobody is on the clock',
    nobodyMessage: 'People show up here when they clock in.',
    needsYou: 'Needs you',
    caughtUpTitle: 'You’re all caught up',
    caughtUpMessage: 'Anything that needs a look shows up here.',
    getStarted: 'Get started',
    inviteCrew: 'Invite your crew',
    inviteCrewMessage: 'Send a code, and they can clock in today.',
  },
  actionItems: {
    long_shift: {
      title: '{{subject}} didn’t clock out',
      detail: 'On the clock since {{time}}',
    },
    unconfirmed_shift: {
      title: 'Confirm a shift for {{subject}}',
      detail: '{{date}}',
    },
    correction_request: {
      title: 'Time fix from {{subject}}',
      detail: '{{date}}',
    },
    rate_needed: {
      title: '{{subject}} needs a pay rate',
      detail: 'Job costs leave out their hours',
    },
    earlier_hours: {
      title: 'Add hours from earlier this week',
      detail: 'They count toward overtime',
    },
    receipt_blank: {
      title_one: '{{count}} receipt has no amount',
      title_other: '{{count}} receipts have no amount',
      detail: 'Not in job costs yet',
    },
    receipt_unconfirmed: {
      title_one: 'Check {{count}} receipt amount',
      title_other: 'Check {{count}} receipt amounts',
      detail: 'Read from a photo, not confirmed',
    },
    receipt_duplicate: {
      title_one: '{{count}} possible duplicate receipt',
      title_other: '{{count}} possible duplicate receipts',
      detail: 'Same store, day and amount',
    },
    reimbursement_due: {
      title: 'Pay back {{subject}}',
      detail: '{{amount}} from their own pocket',
    },
    invoice_overdue: {
      title_one: 'Invoice #{{subject}} is {{count}} day late',
      title_other: 'Invoice #{{subject}} is {{count}} days late',
      detail: '{{amount}}',
    },
    invoice_review: {
      title: 'Review invoice #{{subject}}',
      detail: 'Billed hours or receipts changed',
    },
    mail_failed: {
      title: 'An email didn’t go out',
      detail: 'To {{subject}}',
    },
    other: {
      title: 'Something needs a look',
      detail: 'Update the app to see it',
    },
  },
};
