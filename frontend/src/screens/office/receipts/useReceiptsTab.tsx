import type { ProjectTab, ProjectTabOptions } from '../projects/projectTab';
import { useEntriesTab } from '../projects/useEntriesTab';

export function useReceiptsTab(options: ProjectTabOptions): ProjectTab {
  return { ...useEntriesTab(options), name: 'receipts' };
}
