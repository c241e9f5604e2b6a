import type { SeedContext } from './SeedContext';

export function seedPayroll(_context: SeedContext): Promise<void> {
  return Promise.resolve();
}
