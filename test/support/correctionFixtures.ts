import type { TestCompany } from './fixtures';
import { toInstant } from './testTime';

/** Requests a missed shift or, with `timeEntryId` in `fields`, a correction. `end` is a time on the start's date. */
export function requestCorrection({ worker, project }: TestCompany, start: string, end: string, fields = {}) {
  const times = { clockIn: toInstant(start), clockOut: toInstant(`${start.slice(0, 10)} ${end}`) };
  return worker.post('/correction-requests', { projectId: project.id, ...times, ...fields });
}
