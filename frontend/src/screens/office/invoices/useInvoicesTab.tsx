import type { ProjectTab, ProjectTabOptions } from '../projects/projectTab';
import { useEntriesTab } from '../projects/useEntriesTab';

export function useInvoicesTab(options: ProjectTabOptions): ProjectTab {
  return { ...useEntriesTab(options), name: 'invoices' };
}
