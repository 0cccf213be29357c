import { idParamsSchema } from '@recycling/core/http/envelopes';
import {
  scanCorrectionSchema,
  scanReplySchema,
  typedScanRequestSchema,
} from '@recycling/core/scans/schemas';
import * as z from 'zod';

import { viewerOf } from '../../http/api';
import { readPhoto } from '../../http/bodies';
import { ApiError, notFound } from '../../platform/errors';
import type { Feature } from '../feature';
import { correctScan } from './corrections';
import { scanPhoto, scanText } from './scan';

export const scansFeature: Feature = {
  routes(api, services) {
    api.post(
      '/scans',
      {
        config: { access: 'guest', perMinute: 60, takesPhoto: true },
        schema: {
          summary:
            "Recognise a photographed or typed item. Nothing of a guest's is stored",
          body: typedScanRequestSchema.partial(),
          response: { 200: scanReplySchema },
        },
      },
      async (request) => {
        const userId = request.viewer?.id ?? null;
        if (request.isMultipart())
          return scanPhoto(services, userId, await readPhoto(request));
        if (request.body.text)
          return scanText(services, userId, request.body.text);
        throw new ApiError(400, {
          code: 'invalid_request',
          message: 'Send a multipart "photo", or JSON with "text".',
        });
      }
    );

    api.patch(
      '/scans/:id',
      {
        config: { access: 'account' },
        schema: {
          summary: "Correct a scan's material",
          params: idParamsSchema,
          body: scanCorrectionSchema,
          response: {
            200: z.object({ id: z.string(), ...scanCorrectionSchema.shape }),
          },
        },
      },
      async (request) => {
        const { params, body } = request;
        if (
          !(await correctScan(
            services.db,
            { id: params.id, userId: viewerOf(request).id },
            body
          ))
        )
          throw notFound('The scan');
        return { id: params.id, ...body };
      }
    );
  },
};
