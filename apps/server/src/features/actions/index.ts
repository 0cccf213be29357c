import {
  actionSchema,
  actionsQuerySchema,
  queueEntrySchema,
} from '@recycling/core/actions/schemas';
import { idParamsSchema, pageOf } from '@recycling/core/http/envelopes';
import { and, eq, gte, lt } from 'drizzle-orm';

import { memberOf, viewerOf } from '../../http/api';
import { newestFirst } from '../../platform/database/paging';
import { notFound } from '../../platform/errors';
import type { Feature } from '../feature';
import { presentAction } from './present';
import { createActionSubmitter, settlePendingActions } from './submit';
import { actions } from './tables';

export const actionsFeature: Feature = {
  routes(api, services) {
    const { db } = services;
    const submit = createActionSubmitter(services);

    api.post(
      '/actions',
      {
        schema: {
          summary:
            'Verify a disposal; a repeated clientId gets its first verdict again',
          body: queueEntrySchema,
          response: { 200: actionSchema },
        },
      },
      (request) => submit(memberOf(request).id, request.body)
    );

    api.get(
      '/actions',
      {
        config: { access: 'account' },
        schema: {
          summary: "The caller's actions, newest first",
          querystring: actionsQuerySchema,
          response: { 200: pageOf(actionSchema) },
        },
      },
      async (request) => {
        const { status, material, from, to } = request.query;
        const page = newestFirst(actions, request.query);
        const rows = await db
          .select()
          .from(actions)
          .where(
            and(
              eq(actions.userId, viewerOf(request).id),
              status && eq(actions.status, status),
              material && eq(actions.materialCode, material),
              from ? gte(actions.createdAt, new Date(from)) : undefined,
              to ? lt(actions.createdAt, new Date(to)) : undefined,
              page.where
            )
          )
          .orderBy(...page.orderBy)
          .limit(page.limit);
        return page.toPage(rows, presentAction);
      }
    );

    api.get(
      '/actions/:id',
      {
        schema: {
          summary: "One of the caller's actions",
          params: idParamsSchema,
          response: { 200: actionSchema },
        },
      },
      async (request) => {
        const [action] = await db
          .select()
          .from(actions)
          .where(
            and(
              eq(actions.id, request.params.id),
              eq(actions.userId, memberOf(request).id)
            )
          );
        if (!action) throw notFound('The action');
        return presentAction(action);
      }
    );
  },
  jobs: [
    {
      name: 'settle-pending-actions',
      cron: '* * * * *',
      run: settlePendingActions,
    },
  ],
};
