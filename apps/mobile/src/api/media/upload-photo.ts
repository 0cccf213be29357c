import type { AxiosRequestConfig } from 'axios';
import * as z from 'zod';

import { photoForm } from '@/lib/photos/form';

import { api } from '../client';

/** Sends a local JPEG to the server and gives its URL there. */
export async function uploadPhoto(
  uri: string,
  config?: AxiosRequestConfig
): Promise<string> {
  const { data } = await api.postForm('/media', await photoForm(uri), {
    timeout: 60_000,
    ...config,
  });
  // A Wi-Fi sign-in page also answers 200, and must not pass for a stored photo.
  return z.object({ url: z.string() }).parse(data).url;
}
