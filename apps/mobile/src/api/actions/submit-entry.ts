import type { RecyclingAction } from '@recycling/core/actions/schemas';

import { discardPhoto, keptPhotoUri } from '@/lib/photos/kept';
import { type QueuedAction, saveEntry } from '@/store/queue';
import type { Rejection } from '@/store/refused-actions';
import type { Session } from '@/store/session';

import { hasStatus } from '../api-error';
import { api, bearer } from '../client';
import { uploadPhoto } from '../media/upload-photo';

export type Verdict =
  | { status: 'verified'; action: RecyclingAction }
  | ({ status: 'rejected' } & Rejection);

const UNACCEPTABLE = [400, 409, 413, 415, 422];

async function withPhotoUploaded(
  { token, userId }: Session,
  { photoName, ...entry }: QueuedAction
): Promise<QueuedAction> {
  // A photo that has vanished is left for the server to rule on.
  const uri = photoName && (await keptPhotoUri(photoName));
  if (!uri) return entry;
  const proofPhotoUrl = await uploadPhoto(uri, { headers: bearer(token) });
  const uploaded = { ...entry, payload: { ...entry.payload, proofPhotoUrl } };
  saveEntry(userId, uploaded);
  await discardPhoto(photoName);
  return uploaded;
}

/**
 * Sends an entry with its own account's token, whoever has signed in since.
 * Null means that the server has it but cannot judge it yet; a failure that is no verdict is thrown.
 */
export async function submitEntry(
  session: Session,
  entry: QueuedAction
): Promise<Verdict | null> {
  try {
    const { data: action } = await api.post<RecyclingAction>(
      '/actions',
      await withPhotoUploaded(session, entry),
      {
        headers: bearer(session.token),
        timeout: 45_000,
      }
    );
    if (action.status === 'verified') return { status: 'verified', action };
    if (action.status === 'rejected')
      return {
        status: 'rejected',
        refusal: action.refusal,
        reason: action.reason ?? '',
      };
    return null;
  } catch (error) {
    // A proxy's error page is not the server's word.
    if (hasStatus(error, ...UNACCEPTABLE) && error.code !== 'unreachable')
      return { status: 'rejected', refusal: null, reason: error.message };
    throw error;
  }
}
