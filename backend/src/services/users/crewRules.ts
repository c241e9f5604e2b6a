import type { Knex } from 'knex';
import { ConflictError } from '../../errors';
import type { CompanyRow } from '../../models/company';
import type { UserRow } from '../../models/user';

/** Checks that `user` can be active in `company`, which the caller has locked. A pending invite counts as a worker. */
export async function assertCanBeActive(
  trx: Knex.Transaction,
  company: CompanyRow,
  user: Pick<UserRow, 'id' | 'role' | 'email'>,
): Promise<void> {
  const otherUsers = await trx('users')
    .where({ companyId: company.id, active: true })
    .whereNot({ id: user.id })
    .select('role', 'email');

  if (otherUsers.some(({ email }) => email === user.email)) {
    throw new ConflictError('email_in_use', 'Another active user of the company has this email');
  }
  const workerCount = otherUsers.filter(({ role }) => role === 'worker').length;
  if (user.role === 'worker' && workerCount >= company.workerLimit) {
    throw new ConflictError('plan_limit_reached', 'plan limit reached', { workerLimit: company.workerLimit });
  }
}
