import { impactSchema } from '@recycling/core/impact/schemas';
import { summariseImpact } from '@recycling/core/impact/summarise';
import { eq } from 'drizzle-orm';

import { viewerOf } from '../../http/api';
import type { Feature } from '../feature';
import { impactWeeks } from './tables';

export const impactFeature: Feature = {
  routes(api, { db, clock }) {
    api.get(
      '/impact',
      {
        config: { access: 'account' },
        schema: {
          summary: "The caller's impact in total, by week and by material",
          response: { 200: impactSchema },
        },
      },
      async (request) => {
        const rows = await db
          .select()
          .from(impactWeeks)
          .where(eq(impactWeeks.userId, viewerOf(request).id));
        return summariseImpact(rows, clock.now());
      }
    );
  },
};
