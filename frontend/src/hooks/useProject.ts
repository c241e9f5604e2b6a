import { projectSchema, type Project } from '@finish-tally/core/schemas/project';
import { LIVE_REFETCH_INTERVAL_MS, useApiQuery, type QueryState } from './useApiQuery';

export function useProject(projectId: string): QueryState<Project> {
  return useApiQuery(`/projects/${projectId}`, projectSchema, { refetchInterval: LIVE_REFETCH_INTERVAL_MS });
}
