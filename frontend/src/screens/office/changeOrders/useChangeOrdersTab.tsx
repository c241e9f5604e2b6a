import type { ProjectTab, ProjectTabOptions } from '../projects/projectTab';
import { useEntriesTab } from '../projects/useEntriesTab';

export function useChangeOrdersTab(options: ProjectTabOptions): ProjectTab {
  return { ...useEntriesTab(options), name: 'changeOrders' };
}
