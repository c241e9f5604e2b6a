import type { ProjectOption, ProjectPatch } from '@finish-tally/core/schemas/project';

export interface ProjectRow extends ProjectOption, Required<ProjectPatch> {
  companyId: string;
  /** `status` is generated from this column. */
  closedAt: string | null;
  isContractLocked: boolean;
  createdAt: string;
}

declare module 'knex/types/tables' {
  interface Tables {
    projects: ProjectRow;
  }
}
