import type { SeedContext } from './SeedContext';

export function seedSchedule(_context: SeedContext): Promise<void> {
  return Promise.resolve();
}
