import type { SeedContext } from './SeedContext';

export function seedReceipts(_context: SeedContext): Promise<void> {
  return Promise.resolve();
}
