import type { IconName } from '../components/basics/Icon';

/** A section is a top-level screen. Its name is also its path. */
export const SECTION_ICONS = {
  today: 'view-dashboard-outline',
  projects: 'format-paint',
  schedule: 'calendar-blank-outline',
  receipts: 'receipt-text-outline',
  timesheets: 'timetable',
  'time-fixes': 'clock-edit-outline',
  'pay-statements': 'cash-multiple',
  crew: 'account-group-outline',
  reports: 'tray-arrow-down',
  proposals: 'file-sign',
  invoices: 'file-document-outline',
  'pay-applications': 'file-table-outline',
  clients: 'card-account-details-outline',
  clock: 'clock-outline',
  'time-log': 'history',
  notifications: 'bell-outline',
  settings: 'cog-outline',
  profile: 'account-circle-outline',
} as const satisfies Record<string, IconName>;
export type SectionName = keyof typeof SECTION_ICONS;

export function isSectionName(routeName: string): routeName is SectionName {
  return routeName in SECTION_ICONS;
}

interface MenuGroup {
  title?: 'payroll' | 'billing' | 'you';
  sections: SectionName[];
}

/** The first tab is the role's home screen. */
export const WORKER_TABS = ['clock', 'schedule', 'time-log', 'receipts'] as const;
export const OFFICE_TABS = ['today', 'projects', 'schedule', 'receipts'] as const;

export const WORKER_MENU: MenuGroup[] = [
  { sections: [...WORKER_TABS, 'pay-statements', 'time-fixes'] },
  { title: 'you', sections: ['notifications', 'profile'] },
];

export const OFFICE_MENU: MenuGroup[] = [
  { sections: [...OFFICE_TABS, 'reports'] },
  { title: 'payroll', sections: ['timesheets', 'time-fixes', 'pay-statements', 'crew'] },
  { title: 'billing', sections: ['proposals', 'invoices', 'pay-applications', 'clients'] },
  { title: 'you', sections: ['clock', 'notifications', 'settings', 'profile'] },
];
