import type { Project } from '@finish-tally/core/schemas/project';

export function ProjectBillingCard(_props: { project: Project }): null {
  return null;
}
