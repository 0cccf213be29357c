import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

import { ApiError } from '../platform/errors';
import { MAX_PHOTO_BYTES } from '../platform/images';
import type { Api } from './api';

export const MAX_JSON_BYTES = 256 * 1024;

/** Clients send a call that needs no fields with any content type and no body; handlers see `{}`. */
export async function acceptBodies(api: Api): Promise<void> {
  await api.register(multipart, {
    limits: {
      fileSize: MAX_PHOTO_BYTES,
      files: 1,
      fields: 10,
      fieldSize: 1024,
    },
  });
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeContentTypeParser(['application/json', 'text/plain']);
  api.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body: string, done) =>
      body === '' ? done(null) : parseJson(request, body, done)
  );
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(
      body.length === 0
        ? null
        : new ApiError(415, {
            code: 'unsupported_media_type',
            message: 'Send the body as application/json.',
          })
    )
  );
  api.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done();
  });
}

/** The bytes of the multipart field `photo`. */
export async function readPhoto(request: FastifyRequest): Promise<Buffer> {
  const tooLarge = (): ApiError =>
    new ApiError(413, {
      code: 'photo_too_large',
      message: `A photo may be at most ${MAX_PHOTO_BYTES / 2 ** 20} MB.`,
    });
  const missing = (): ApiError =>
    new ApiError(400, {
      code: 'photo_required',
      message: 'Send one whole file in the multipart field "photo".',
    });
  if (
    Number(request.headers['content-length']) >
    MAX_PHOTO_BYTES + MAX_JSON_BYTES
  )
    throw tooLarge();
  try {
    const part = await request.file();
    if (part?.fieldname === 'photo') return await part.toBuffer();
  } catch (error) {
    if (
      error instanceof request.server.multipartErrors.RequestFileTooLargeError
    )
      throw tooLarge();
  }
  throw missing();
}
