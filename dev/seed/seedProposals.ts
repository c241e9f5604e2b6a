import type { SeedContext } from './SeedContext';

export function seedProposals(_context: SeedContext): Promise<void> {
  return Promise.resolve();
}
