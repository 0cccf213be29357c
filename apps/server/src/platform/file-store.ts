import path from 'node:path';

import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

import { OperatorError } from './errors';
import type { Settings } from './settings';

export type FileStore = Disk;

export async function openFileStore(settings: Settings): Promise<FileStore> {
  if (!settings.S3_BUCKET) {
    return new Disk(
      new FSDriver({
        location: path.join(settings.DATA_DIR, 'media'),
        visibility: 'private',
      })
    );
  }
  const {
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = settings;
  // Given outright, so that the SDK never goes looking for credentials on the network.
  if (!accessKeyId || !secretAccessKey) {
    throw new OperatorError(
      'S3_BUCKET needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.'
    );
  }
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new Disk(
    new S3Driver({
      bucket: settings.S3_BUCKET,
      endpoint: settings.S3_ENDPOINT,
      region: settings.S3_REGION,
      credentials: { accessKeyId, secretAccessKey },
      forcePathStyle: settings.S3_ENDPOINT !== undefined,
      visibility: 'private',
      supportsACL: false,
      maxAttempts: 2,
      requestHandler: { connectionTimeout: 3_000, socketTimeout: 5_000 },
    })
  );
}
