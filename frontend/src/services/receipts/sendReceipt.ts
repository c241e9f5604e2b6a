import { receiptPageSchema, receiptSchema, type Receipt } from '@finish-tally/core/schemas/receipt';
import type { ProgressListener } from '../api/ApiClient';
import { ApiError, isRejection } from '../api/ApiError';
import { getQueryOptions } from '../api/getQueryOptions';
import type { SessionScope } from '../session/SessionScope';
import type { QueuedReceipt } from './localReceipts';

function ignoreRejection(error: unknown): null {
  if (!isRejection(error)) throw error;
  return null;
}

async function sendDetails({ api }: SessionScope, payload: QueuedReceipt): Promise<Receipt | null> {
  const { id, capturedAt, savedAt, details, photoFileName } = payload;
  if (!details) return null;
  return api.post('/receipts', receiptSchema, {
    ...details,
    id,
    capturedAt,
    savedAt,
    hasPhoto: photoFileName !== null,
  });
}

async function uploadPhoto(
  { api, photos }: SessionScope,
  { id, capturedAt, photoFileName }: QueuedReceipt,
  onProgress: ProgressListener,
): Promise<Receipt> {
  const uri = photoFileName && (await photos.getPhotoUri(photoFileName));
  if (!uri) {
    // The app may have ended between deleting an uploaded photo and dropping its operation.
    const receipt = await api.get(`/receipts/${id}`, receiptSchema).catch(ignoreRejection);
    if (receipt?.imageKey) return receipt;
    throw new ApiError(410, 'image_missing', `Photo file ${photoFileName} is missing from the device`);
  }

  const form = new FormData();
  form.append('id', id);
  form.append('capturedAt', capturedAt);
  await photos.appendPhoto(form, 'image', uri);
  return api.uploadForm('/receipts/upload', receiptSchema, form, onProgress);
}

/** The details go first, so that a slow, refused or missing photo never costs the typed amount. */
async function sendDetailsAndPhoto(
  scope: SessionScope,
  payload: QueuedReceipt,
  onProgress: ProgressListener,
): Promise<Receipt | null> {
  const receipt = await sendDetails(scope, payload);
  if (!payload.photoFileName || receipt?.imageKey) return receipt;
  try {
    return await uploadPhoto(scope, payload, onProgress);
  } catch (error) {
    // Ends the receipt's `uploading` status.
    if (isRejection(error)) await sendDetails(scope, { ...payload, photoFileName: null });
    throw error;
  }
}

/** Brings the server up to date with `payload`, and then deletes the local photo. */
export async function sendReceipt(
  scope: SessionScope,
  payload: QueuedReceipt,
  onProgress: ProgressListener,
): Promise<void> {
  const { api, photos, queryClient } = scope;
  const path = `/receipts/${payload.id}`;
  if (payload.isDiscarded) {
    // A receipt that the server refuses to delete reappears in the list.
    await api.delete(path, { capturedAt: payload.capturedAt }).catch(ignoreRejection);
  } else {
    const receipt = await sendDetailsAndPhoto(scope, payload, onProgress);
    if (receipt) queryClient.setQueryData(getQueryOptions(api, path, receiptSchema).queryKey, receipt);
  }

  // Open lists take the change before the queue drops it, so one of the two always shows the receipt.
  await queryClient.invalidateQueries({ queryKey: ['/receipts'] });
  // An uploaded photo that is not saved yet stays listed if the signal is lost from here on.
  await queryClient.prefetchQuery(getQueryOptions(api, '/receipts', receiptPageSchema, { view: 'unfinished' }));
  if (payload.photoFileName) await photos.deletePhoto(payload.photoFileName);
}
