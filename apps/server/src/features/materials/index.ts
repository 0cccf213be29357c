import { countrySchema } from '@recycling/core/accounts/countries';
import { pageOf } from '@recycling/core/http/envelopes';
import { MATERIAL_CODES } from '@recycling/core/materials/codes';
import {
  describeMaterial,
  materialSchema,
} from '@recycling/core/sorting/material-model';
import * as z from 'zod';

import type { Feature } from '../feature';

export const materialsFeature: Feature = {
  routes(api) {
    api.get(
      '/materials',
      {
        config: { access: 'guest' },
        schema: {
          summary:
            "Each material's bin, steps and factors, in the given country or else the caller's",
          querystring: z.object({ country: countrySchema.optional() }),
          response: { 200: pageOf(materialSchema) },
        },
      },
      ({ query, viewer }) => ({
        items: MATERIAL_CODES.map((code) =>
          describeMaterial(code, query.country ?? viewer?.country ?? null)
        ),
      })
    );
  },
};
