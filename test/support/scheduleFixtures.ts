import type { TestCompany } from './fixtures';

/** Assigns the company's worker to its project on Saturday 2027-01-09 at 7:00, unless `fields` says otherwise. */
export function createAssignment({ owner, worker, project }: TestCompany, fields = {}) {
  const input = { userId: worker.id, projectId: project.id, date: '2027-01-09', startTime: '07:00' };
  return owner.post('/assignments', { ...input, ...fields });
}

/** Assigns the company's worker to its project on Monday and Tuesday, 2027-01-11 and 12, at 7:00. */
export function createAssignmentBatch({ owner, worker, project }: TestCompany, fields = {}) {
  const dates = ['2027-01-11', '2027-01-12'];
  const batch = { userIds: [worker.id], projectId: project.id, dates, startTime: '07:00' };
  return owner.post('/assignments/batch', { ...batch, ...fields });
}
