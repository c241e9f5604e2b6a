import {
  notificationSummarySchema,
  type Notification,
  type NotificationFilter,
} from '@finish-tally/core/schemas/notification';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { getQueryOptions } from '../api/getQueryOptions';
import type { ClockService } from '../clock/ClockService';
import type { Unsubscribe } from '../deviceInterfaces';
import { logFailure } from '../logFailure';
import type { SessionScope, SessionService } from '../session/SessionScope';
import { createStoredValue, type StoredValue } from '../storage/storedValue';
import { ReminderScheduler } from './ReminderScheduler';

/** Shows the server's notifications and the clock's reminders on this device. */
export class NotificationService implements SessionService {
  /** `isGranted` is null until the permission has been requested. */
  readonly permissionStore = createStore<{ isGranted: boolean | null }>(() => ({ isGranted: null }));
  /** A background launch must not prompt, so it uses the latest answer. */
  private readonly storedPermission: StoredValue<boolean>;
  private readonly reminderScheduler: ReminderScheduler;
  private readonly shownIds = new Set<string>();
  private unsubscribeFromPush?: Unsubscribe;

  constructor(
    private readonly scope: SessionScope,
    clock: ClockService,
  ) {
    this.storedPermission = createStoredValue(scope.storage, 'notificationPermission', z.boolean());
    this.reminderScheduler = new ReminderScheduler(scope, clock);
  }

  async start(): Promise<void> {
    this.unsubscribeFromPush = this.scope.push.onReceive((message) => {
      if (message.type === 'notification') this.deliverNotifications([message.notification]).catch(logFailure);
    });
    this.permissionStore.setState({ isGranted: await this.storedPermission.load().catch(logFailure) });
  }

  async synchronize(): Promise<void> {
    // The scheduler reads the other services' stored state, which has loaded only by the first synchronization.
    this.reminderScheduler.start();
    const { api, queryClient } = this.scope;
    const summary = await queryClient.query(getQueryOptions(api, '/notifications/summary', notificationSummarySchema));
    if (summary) await this.deliverNotifications(summary.undelivered);
  }

  stop(): void {
    this.unsubscribeFromPush?.();
    this.reminderScheduler.stop();
  }

  /** A phone prompts at most once, and a browser only in response to a click. */
  async requestPermission(channelName: string): Promise<void> {
    const isGranted = await this.scope.notifications.requestPermission(channelName);
    if (isGranted === this.permissionStore.getState().isGranted) return;
    this.permissionStore.setState({ isGranted });
    await this.storedPermission.save(isGranted);
    if (isGranted) await Promise.all([this.reminderScheduler.rescheduleReminders(), this.synchronize()]);
  }

  async markRead(filter: NotificationFilter): Promise<void> {
    await this.scope.api.post('/notifications/read', z.unknown(), filter);
    void this.scope.queryClient.invalidateQueries();
  }

  /** Without permission nothing is reported as delivered, so the server falls back to mail. */
  private async deliverNotifications(notifications: Notification[]): Promise<void> {
    if (notifications.length === 0 || !this.permissionStore.getState().isGranted) return;
    for (const notification of notifications) await this.showNotificationOnce(notification);
    await this.scope.api.post('/notifications/delivered', z.unknown(), { ids: notifications.map(({ id }) => id) });
  }

  /** A notification can arrive both as a push and in the refetch that the push causes. */
  private async showNotificationOnce({ id, title, body, path }: Notification): Promise<void> {
    if (this.shownIds.has(id)) return;
    this.shownIds.add(id);
    try {
      await this.scope.notifications.showNotification({ id, title, body, path });
    } catch (error) {
      this.shownIds.delete(id);
      throw error;
    }
  }
}
