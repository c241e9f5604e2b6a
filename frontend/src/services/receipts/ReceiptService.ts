import { toIsoString } from '@finish-tally/core/calendar';
import type { ReceiptDetails } from '@finish-tally/core/schemas/receipt';
import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/ApiError';
import { LocalQueue } from '../LocalQueue';
import type { SessionScope, SessionService } from '../session/SessionScope';
import {
  isPhotoError,
  listLocalReceipts,
  queuedReceiptSchema,
  type LocalReceipt,
  type QueuedReceipt,
} from './localReceipts';
import { sendReceipt } from './sendReceipt';

/** Records photos and typed values on the phone first. No action waits for the network or for the reader. */
export class ReceiptService implements SessionService {
  readonly queue: LocalQueue<QueuedReceipt>;
  /** The latest upload, with its progress from 0 to 1. */
  readonly uploadStore = createStore<{ id?: string; progress: number }>(() => ({ progress: 0 }));

  constructor(private readonly scope: SessionScope) {
    this.queue = new LocalQueue({
      ...scope,
      op: 'sendReceipt',
      payloadSchema: queuedReceiptSchema,
      send: ({ payload }) =>
        sendReceipt(scope, payload, (progress) => this.uploadStore.setState({ id: payload.id, progress })),
    });
  }

  start(): Promise<void> {
    return this.queue.load();
  }

  synchronize(): Promise<void> {
    return this.queue.flush();
  }

  stop(): void {
    this.queue.stop();
  }

  /** Queues the photo as a new receipt and resolves to its id. A retake discards `replacedId` in the same write. */
  async capturePhoto(sourceUri: string, replacedId?: string): Promise<string> {
    const photoFileName = await this.scope.photos.storePhoto(sourceUri).catch((error: unknown) => {
      throw new ApiError(null, 'image_not_stored', `storePhoto failed (${String(error)})`);
    });
    const receipt = { ...this.getLocalReceipt(this.scope.createId()), photoFileName };

    if (replacedId) {
      const replaced = this.getLocalReceipt(replacedId);
      await this.enqueueReceipts({ ...replaced, isDiscarded: true }, { ...receipt, details: replaced.details });
    } else {
      await this.enqueueReceipts(receipt);
    }
    return receipt.id;
  }

  /** A photo that the server has refused is left out. */
  async saveReceipt(id: string, details: ReceiptDetails): Promise<void> {
    const { photoFileName, error, ...receipt } = this.getLocalReceipt(id);
    const isPhotoRefused = isPhotoError(error);
    const savedAt = toIsoString(this.scope.getNowMs());
    await this.enqueueReceipts({ ...receipt, details, savedAt, photoFileName: isPhotoRefused ? null : photoFileName });
    if (isPhotoRefused && photoFileName) await this.scope.photos.deletePhoto(photoFileName);
  }

  discardReceipt(id: string): Promise<void> {
    return this.enqueueReceipts({ ...this.getLocalReceipt(id), isDiscarded: true });
  }

  /** Returns an empty receipt for an id that has nothing waiting on the phone. */
  private getLocalReceipt(id: string): LocalReceipt {
    const receipt = listLocalReceipts(this.queue.store.getState()).find((local) => local.id === id);
    const capturedAt = toIsoString(this.scope.getNowMs());
    return receipt ?? { id, capturedAt, photoFileName: null, details: null, isDiscarded: false };
  }

  private async enqueueReceipts(...receipts: QueuedReceipt[]): Promise<void> {
    await this.queue.enqueue(...receipts);
    for (const rejection of this.queue.store.getState().rejections) {
      if (receipts.some(({ id }) => id === rejection.payload.id)) await this.queue.dismissRejection(rejection.id);
    }
  }
}
