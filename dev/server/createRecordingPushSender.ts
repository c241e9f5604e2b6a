import type { PushRecipient, PushSender } from '@finish-tally/backend/external/PushSender';
import type { Notification } from '@finish-tally/core/schemas/notification';

export interface RecordingPushSender extends PushSender {
  sentPushes: (PushRecipient & Notification)[];
}

/** Records and prints each push, then passes it to `pushSender`. */
export function createRecordingPushSender(pushSender: PushSender): RecordingPushSender {
  const sentPushes: RecordingPushSender['sentPushes'] = [];
  return {
    sentPushes,
    sendPush(recipient, notification) {
      sentPushes.push({ ...recipient, ...notification });
      console.log(`Push ${sentPushes.length} to user ${recipient.userId}: ${notification.title}\n${notification.body}`);
      return pushSender.sendPush(recipient, notification);
    },
  };
}
