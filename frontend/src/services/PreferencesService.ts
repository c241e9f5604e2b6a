import { languageSchema } from '@finish-tally/core/schemas/user';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from './AppServices';
import { logFailure } from './logFailure';
import { createStoredValue, type StoredValue } from './storage/storedValue';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  /** Applies while nobody is signed in; a signed-in user's language comes from their profile. */
  language: languageSchema,
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** Settings of this device, whoever is signed in. */
export class PreferencesService {
  readonly store: StoreApi<Preferences>;
  private readonly storedPreferences: StoredValue<Preferences>;

  constructor({ storage, deviceLocale }: AppServices) {
    this.store = createStore<Preferences>(() => ({
      theme: 'system',
      language: deviceLocale.startsWith('es') ? 'es' : 'en',
    }));
    this.storedPreferences = createStoredValue(storage, 'preferences', preferencesSchema);
  }

  async loadPreferences(): Promise<void> {
    const preferences = await this.storedPreferences.load().catch(logFailure);
    if (preferences) this.store.setState(preferences);
  }

  updatePreferences(changes: Partial<Preferences>): void {
    this.store.setState(changes);
    this.storedPreferences.save(this.store.getState()).catch(logFailure);
  }
}
