import { idParamsSchema } from '@recycling/core/http/envelopes';
import { eq } from 'drizzle-orm';
import * as z from 'zod';

import { viewerOf } from '../../http/api';
import { readPhoto } from '../../http/bodies';
import { notFound } from '../../platform/errors';
import { cleanPhoto } from '../../platform/images';
import type { Feature } from '../feature';
import {
  loadPhoto,
  mediaUrl,
  removeOwnerlessPhotos,
  savePhoto,
} from './photos';
import { media } from './tables';

export const mediaFeature: Feature = {
  routes(api, services) {
    api.post(
      '/media',
      {
        config: { access: 'account', perMinute: 60, takesPhoto: true },
        schema: {
          summary: 'Upload a photo',
          response: { 200: z.object({ url: z.string() }) },
        },
      },
      async (request) => {
        const jpeg = await cleanPhoto(await readPhoto(request));
        return {
          url: mediaUrl(await savePhoto(services, viewerOf(request).id, jpeg)),
        };
      }
    );

    api.get(
      '/media/:id',
      {
        config: { access: 'guest', perMinute: 3000 },
        schema: {
          summary: "A JPEG: the caller's own, an avatar or a point's photo",
          params: idParamsSchema,
        },
      },
      async ({ params, viewer }, reply) => {
        const [photo] = await services.db
          .select()
          .from(media)
          .where(eq(media.id, params.id));
        if (
          !photo?.ownerId ||
          !(photo.isPublic || photo.ownerId === viewer?.id)
        )
          throw notFound('The photo');
        const jpeg = await loadPhoto(services, photo.id);
        if (photo.isPublic)
          void reply.header('cache-control', 'private, max-age=3600');
        return reply.type('image/jpeg').send(jpeg);
      }
    );
  },
  jobs: [
    {
      name: 'remove-ownerless-photos',
      cron: '*/10 * * * *',
      run: removeOwnerlessPhotos,
    },
  ],
};
