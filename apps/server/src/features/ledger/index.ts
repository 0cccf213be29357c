import { pageOf, pageQuerySchema } from '@recycling/core/http/envelopes';
import { ledgerEntrySchema } from '@recycling/core/ledger/schemas';
import { and, eq } from 'drizzle-orm';

import { viewerOf } from '../../http/api';
import { newestFirst } from '../../platform/database/paging';
import type { Feature } from '../feature';
import { ledger } from './tables';

export const ledgerFeature: Feature = {
  routes(api, { db }) {
    api.get(
      '/ledger',
      {
        config: { access: 'account' },
        schema: {
          summary: "Every change to the caller's Points, newest first",
          querystring: pageQuerySchema,
          response: { 200: pageOf(ledgerEntrySchema) },
        },
      },
      async (request) => {
        const page = newestFirst(ledger, request.query);
        const rows = await db
          .select()
          .from(ledger)
          .where(and(eq(ledger.userId, viewerOf(request).id), page.where))
          .orderBy(...page.orderBy)
          .limit(page.limit);
        return page.toPage(rows, (row) => ({
          ...row,
          createdAt: row.createdAt.toISOString(),
        }));
      }
    );
  },
};
