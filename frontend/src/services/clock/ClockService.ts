import { toIsoString } from '@finish-tally/core/calendar';
import { LOCATION_TIMEOUT_MS } from '@finish-tally/core/clockLimits';
import type { ClockEntry } from '@finish-tally/core/schemas/timeEntry';
import { clockSnapshotSchema } from '@finish-tally/core/schemas/timeLog';
import { compact } from 'es-toolkit/array';
import { Mutex, withTimeout } from 'es-toolkit/promise';
import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/ApiError';
import type { LocationResult } from '../deviceInterfaces';
import type { LocalQueue } from '../LocalQueue';
import { logFailure } from '../logFailure';
import { runWithLock } from '../runWithLock';
import type { SessionScope, SessionService } from '../session/SessionScope';
import { ClockCache } from './ClockCache';
import {
  endEntry,
  startWork,
  stopWork,
  toQueuedEntry,
  type Tap,
  type TappedProject,
  type TapResult,
} from './clockTaps';
import { createEntryQueue } from './createEntryQueue';
import { findOpenEntry, getClockStatus, mergeEntries, type QueuedEntry } from './localEntries';

/** "Clock out" appears where "Clock in" was, so a tap this soon after the last one is a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 1500;

/** Records taps on the phone first, and keeps them in step with the server. No action waits for GPS or the network. */
export class ClockService implements SessionService {
  readonly cache: ClockCache;
  readonly queue: LocalQueue<QueuedEntry>;
  /** The outcome of the latest location request. */
  readonly locationStore = createStore<{ status?: LocationResult['status'] }>(() => ({}));
  private readonly mutex = new Mutex();
  private readonly stopController = new AbortController();
  private lastTapMs = -Infinity;

  constructor(
    private readonly scope: SessionScope,
    private readonly isOnline: () => boolean,
  ) {
    this.cache = new ClockCache(scope.storage, scope.userId);
    this.queue = createEntryQueue(scope, this.cache);
  }

  async start(): Promise<void> {
    await Promise.all([this.cache.load(), this.queue.load()]);
  }

  async synchronize(): Promise<void> {
    await this.queue.flush();
    const hasEmptyQueue = this.queue.store.getState().operations.length === 0;
    await this.cache.refreshSnapshot(() => this.scope.api.post('/clock/sync', clockSnapshotSchema, { hasEmptyQueue }));
  }

  stop(): void {
    this.queue.stop();
    this.stopController.abort();
  }

  getEntries(): ClockEntry[] {
    const storedEntries = this.cache.store.getState().snapshot?.entries ?? [];
    return mergeEntries(this.scope.userId, storedEntries, this.queue.store.getState().operations);
  }

  /** Also switches job, and returns from lunch. */
  clockIn(project: TappedProject): Promise<TapResult> {
    return this.recordTap((tap) => startWork(tap, project));
  }

  clockOut(): Promise<TapResult> {
    return this.recordTap((tap) => stopWork(tap, false));
  }

  startLunch(): Promise<TapResult> {
    return this.recordTap((tap) => stopWork(tap, true));
  }

  /** Ends a forgotten entry at the time that the worker typed. */
  closeOverdueEntry(clockOut: string): Promise<void> {
    return this.updateOpenEntry((entry) => ({ ...endEntry(entry, clockOut), needsReview: true }));
  }

  saveNote(note: string | null): Promise<void> {
    return this.updateOpenEntry((entry) => ({ ...toQueuedEntry(entry), note }));
  }

  /** Rejects when the office or another phone has ended the entry meanwhile, so that nothing typed is dropped silently. */
  private updateOpenEntry(update: (entry: ClockEntry) => QueuedEntry): Promise<void> {
    return this.runExclusively(async (entries) => {
      const openEntry = findOpenEntry(entries);
      if (!openEntry) throw new ApiError(409, 'time_entry_changed', 'No time entry is open');
      await this.queue.enqueue(update(openEntry));
    });
  }

  private recordTap(applyTap: (tap: Tap) => TapResult): Promise<TapResult> {
    const { getNowMs, createId } = this.scope;
    const tapMs = getNowMs();
    const source = this.isOnline() ? 'online' : 'offline';

    return this.runExclusively(async (entries) => {
      if (Math.abs(tapMs - this.lastTapMs) < DOUBLE_TAP_INTERVAL_MS) return {};
      const status = getClockStatus(entries, this.cache.store.getState().dismissedLunchEntryId, tapMs);
      const result = applyTap({ instant: toIsoString(tapMs), source, status, createId });
      const payloads = compact([result.endedEntry, result.paidBreak, result.startedEntry]);
      if (payloads.length === 0) return result;

      await this.queue.enqueue(...payloads);
      this.lastTapMs = tapMs;
      this.attachLocation(result).catch(logFailure);
      return result;
    });
  }

  private async attachLocation({ startedEntry, endedEntry }: TapResult): Promise<void> {
    const { signal } = this.stopController;
    const result = await withTimeout(() => this.scope.location.getCurrentLocation(), LOCATION_TIMEOUT_MS, {
      signal,
    }).catch((): LocationResult => ({ status: 'unavailable' }));
    this.locationStore.setState({ status: result.status });
    if (result.status !== 'located') return;

    const { latitude, longitude, accuracyM } = result.coordinates;
    await this.runExclusively((entries) => {
      // An entry whose clock-out was rejected is open again, and takes the location of its next clock-out.
      const ended = entries.find(({ id, clockOut }) => id === endedEntry?.id && clockOut !== null);
      const started = entries.find(({ id }) => id === startedEntry?.id);
      const payloads = compact([
        ended && { ...this.getLatestUpload(ended), outLat: latitude, outLng: longitude, outAccuracyM: accuracyM },
        started && { ...this.getLatestUpload(started), inLat: latitude, inLng: longitude, locAccuracyM: accuracyM },
      ]);
      return this.queue.enqueue(...payloads);
    });
  }

  /** A waiting upload holds the worker's own clock-out, which `entry` hides when the server has another. */
  private getLatestUpload(entry: ClockEntry): QueuedEntry {
    const operation = this.queue.store.getState().operations.find(({ payload }) => payload.id === entry.id);
    return operation?.payload ?? toQueuedEntry(entry);
  }

  /** Each write starts from the entries as the previous write left them. */
  private runExclusively<Result>(write: (entries: ClockEntry[]) => Promise<Result>): Promise<Result> {
    return runWithLock(this.mutex, () => write(this.getEntries()));
  }
}
