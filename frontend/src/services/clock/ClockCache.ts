import type { ClockEntry } from '@finish-tally/core/schemas/timeEntry';
import { clockSnapshotSchema, type ClockSnapshot } from '@finish-tally/core/schemas/timeLog';
import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../deviceInterfaces';
import { logFailure } from '../logFailure';
import { createStoredValue, type StoredValue } from '../storage/storedValue';

const cacheStateSchema = z.object({
  /** Null until the first response from the server. */
  snapshot: clockSnapshotSchema.nullable(),
  /** The entry after which the worker chose not to return from lunch. */
  dismissedLunchEntryId: z.string().nullable(),
});
type CacheState = z.infer<typeof cacheStateSchema>;

/** The server's last known entries, rates and projects for one user. */
export class ClockCache {
  readonly store = createStore<CacheState>(() => ({ snapshot: null, dismissedLunchEntryId: null }));
  /** The failure of the latest refresh, which a screen shows while there is no snapshot. */
  readonly errorStore = createStore<{ error?: unknown }>(() => ({}));
  private readonly storedState: StoredValue<CacheState>;
  private requestCount = 0;
  /** The responses to requests up to this number may be older than the cache. */
  private lastStaleRequestNumber = 0;

  constructor(storage: KeyValueStorage, userId: string) {
    this.storedState = createStoredValue(storage, `clock:${userId}`, cacheStateSchema);
  }

  /** An unreadable cache is skipped: the server holds all of it. */
  async load(): Promise<void> {
    const state = await this.storedState.load().catch(logFailure);
    if (state) this.store.setState(state);
  }

  /** Discards a stale response, which would hide or reopen an entry that has just been uploaded. */
  async refreshSnapshot(fetchSnapshot: () => Promise<ClockSnapshot>): Promise<void> {
    const requestNumber = ++this.requestCount;
    const snapshot = await fetchSnapshot().catch((error: unknown) => {
      this.errorStore.setState({ error });
      throw error;
    });
    if (requestNumber <= this.lastStaleRequestNumber) return;

    this.lastStaleRequestNumber = requestNumber;
    // Unchanged parts keep their identity, so that screens do not render again.
    await this.updateState({ snapshot: replaceEqualDeep(this.store.getState().snapshot, snapshot) });
  }

  async saveEntry(entry: ClockEntry): Promise<void> {
    this.lastStaleRequestNumber = this.requestCount;
    const { snapshot } = this.store.getState();
    if (!snapshot) return;
    const entries = [...snapshot.entries.filter(({ id }) => id !== entry.id), entry];
    await this.updateState({ snapshot: { ...snapshot, entries } });
  }

  dismissLunch(entryId: string): Promise<void> {
    return this.updateState({ dismissedLunchEntryId: entryId });
  }

  removeStoredState(): Promise<void> {
    return this.storedState.remove();
  }

  /** A failed write must not hold up the queue. The next write stores the whole state again. */
  private async updateState(changes: Partial<CacheState>): Promise<void> {
    this.store.setState(changes);
    await this.storedState.save(this.store.getState()).catch(logFailure);
  }
}
