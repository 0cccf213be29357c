import {
  RECOGNITION_TIMEOUT_MS,
  type ScanCorrection,
  type ScanReply,
  scanReplySchema,
} from '@recycling/core/scans/schemas';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { photoForm } from '@/lib/photos/form';

import { api } from '../client';

export function useRecognise(): UseMutationResult<ScanReply, Error, string> {
  return useMutation({
    mutationFn: async (photoUri: string) => {
      const form = await photoForm(photoUri);
      // One deadline for the upload and the answer together, on every platform.
      const deadline = new AbortController();
      const timer = setTimeout(() => deadline.abort(), RECOGNITION_TIMEOUT_MS);
      const { data } = await api
        .postForm('/scans', form, { signal: deadline.signal })
        .finally(() => clearTimeout(timer));
      return scanReplySchema.parse(data);
    },
  });
}

type Correction = ScanCorrection & { scanId: string };

export function useCorrectScan(): UseMutationResult<
  unknown,
  Error,
  Correction
> {
  return useMutation({
    mutationFn: ({ scanId, ...correction }: Correction) =>
      api.patch(`/scans/${scanId}`, correction),
    // It waits for a connection, in order; the action carries the corrected material in any case.
    networkMode: 'online',
    scope: { id: 'scan-corrections' },
    meta: { handles: [404, 409] },
  });
}
