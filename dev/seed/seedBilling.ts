import type { SeedContext } from './SeedContext';

export function seedBilling(_context: SeedContext): Promise<void> {
  return Promise.resolve();
}
