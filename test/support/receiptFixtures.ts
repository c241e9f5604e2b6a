import { Blob } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import type { TestCompany, TestUser } from './fixtures';

/** For `drawReceipt`. The total is 84.37. */
export const PAINT_RECEIPT_LINES = [
  'MIDTOWN PAINT SUPPLY',
  'INT SATIN 1GAL   52.98',
  '9IN COVER 3PK   14.47',
  'TAPE 1.41IN   11.03',
  'SUBTOTAL   78.48',
  'TAX   5.89',
  'TOTAL   84.37',
];

export function uploadReceipt(user: TestUser, image: Buffer, id: string = randomUUID()) {
  const form = new FormData();
  form.append('id', id);
  form.append('image', new Blob([image]), 'photo');
  return user.post('/receipts/upload', form);
}

/** Saves a receipt without a photo to the project, as the worker. */
export function addReceipt({ worker, project }: Pick<TestCompany, 'worker' | 'project'>, fields = {}) {
  return worker.post('/receipts', { id: randomUUID(), projectId: project.id, ...fields });
}

export async function getMaterialsCostCents({ owner, project }: Pick<TestCompany, 'owner' | 'project'>) {
  return (await owner.get(`/projects/${project.id}`)).materialsCostCents;
}
