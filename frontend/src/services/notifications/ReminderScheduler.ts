import { scheduleSchema, type Schedule } from '@finish-tally/core/schemas/assignment';
import { QueryObserver } from '@tanstack/react-query';
import { memoize } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';
import { createI18n } from '../../locales/createI18n';
import { ApiError } from '../api/ApiError';
import { getQueryOptions } from '../api/getQueryOptions';
import type { ClockService } from '../clock/ClockService';
import { getClockStatus } from '../clock/localEntries';
import type { ScheduledNotification, Unsubscribe } from '../deviceInterfaces';
import { logFailure } from '../logFailure';
import type { SessionScope } from '../session/SessionScope';
import { listReminders } from './listReminders';

const getI18n = memoize(createI18n);

/** Keeps the system's scheduled reminders in step with the clock and the schedule, also offline. */
export class ReminderScheduler {
  /** While this has a subscriber, each synchronization refetches and stores the schedule, whatever screen is open. */
  private readonly scheduleObserver: QueryObserver<Schedule, Error, Schedule | undefined>;
  private subscriptions?: Unsubscribe[];
  private scheduledReminders?: ScheduledNotification[];

  constructor(
    private readonly scope: SessionScope,
    private readonly clock: ClockService,
  ) {
    this.scheduleObserver = new QueryObserver<Schedule, Error, Schedule | undefined>(scope.queryClient, {
      ...getQueryOptions(scope.api, '/schedule', scheduleSchema),
      notifyOnChangeProps: ['data', 'error'],
    });
  }

  /** Only the first call has an effect. */
  start(): void {
    const handleChange = (): void => void this.updateReminders().catch(logFailure);
    this.subscriptions ??= [
      this.scheduleObserver.subscribe(handleChange),
      this.clock.cache.store.subscribe(handleChange),
      this.clock.queue.store.subscribe(handleChange),
    ];
  }

  /** iOS discards the reminders that were scheduled without permission. */
  rescheduleReminders(): Promise<void> {
    this.scheduledReminders = undefined;
    return this.updateReminders();
  }

  /** Also cancels the reminders, so that none reaches the phone's next user. */
  stop(): void {
    this.subscriptions?.forEach((unsubscribe) => unsubscribe());
    this.replaceReminders([]).catch(logFailure);
  }

  private async updateReminders(): Promise<void> {
    if (!this.scheduleObserver.hasListeners()) return;
    const { data: schedule, error } = this.scheduleObserver.getCurrentResult();
    if (error instanceof ApiError && error.code === 'account_deactivated') return this.replaceReminders([]);
    const { snapshot, dismissedLunchEntryId } = this.clock.cache.store.getState();
    if (!schedule || !snapshot) return;

    const nowMs = this.scope.getNowMs();
    const entries = this.clock.getEntries();
    const status = getClockStatus(entries, dismissedLunchEntryId, nowMs);
    await this.replaceReminders(listReminders({ schedule, entries, status, nowMs }, getI18n(schedule.language).t));
  }

  private async replaceReminders(reminders: ScheduledNotification[]): Promise<void> {
    if (isEqual(reminders, this.scheduledReminders)) return;
    this.scheduledReminders = reminders;
    await this.scope.notifications.replaceScheduledNotifications(reminders);
  }
}
