import type { AxiosRequestConfig } from 'axios';

import { photoForm } from '@/lib/photos/form';

import { api } from '../client';

/** Sends a local JPEG to the server and gives its URL there. */
export async function uploadPhoto(
  uri: string,
  config?: AxiosRequestConfig
): Promise<string> {
  const { data } = await api.postForm<{ url: string }>(
    '/media',
    await photoForm(uri),
    { timeout: 60_000, ...config }
  );
  return data.url;
}
