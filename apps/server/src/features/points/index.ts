import { locationFixSchema } from '@recycling/core/geo/presence';
import { idParamsSchema } from '@recycling/core/http/envelopes';
import {
  areaQuerySchema,
  areaSchema,
  nearestQuerySchema,
  newPointSchema,
  pointSchema,
  reportSchema,
} from '@recycling/core/points/schemas';
import * as z from 'zod';

import { viewerOf } from '../../http/api';
import type { Feature } from '../feature';
import { addPoint } from './add';
import { confirmInPerson } from './confirmations';
import { nearestPoints, pointOnMap, pointsInArea } from './find';
import { reportPoint } from './reports';

export const pointsFeature: Feature = {
  routes(api, { db, clock }) {
    api.get(
      '/points',
      {
        config: { access: 'guest' },
        schema: {
          summary: 'The points in a box, or clusters where they are too many',
          querystring: areaQuerySchema,
          response: { 200: areaSchema },
        },
      },
      ({ query }) => pointsInArea(db, query)
    );

    api.get(
      '/points/nearest',
      {
        config: { access: 'guest' },
        schema: {
          summary: 'The points around a position, nearest first',
          querystring: nearestQuerySchema,
          response: { 200: z.object({ items: z.array(pointSchema) }) },
        },
      },
      async ({ query }) => ({ items: await nearestPoints(db, query) })
    );

    api.get(
      '/points/:id',
      {
        config: { access: 'guest' },
        schema: {
          summary: 'One point on the map',
          params: idParamsSchema,
          response: { 200: pointSchema },
        },
      },
      ({ params }) => pointOnMap(db, params.id)
    );

    api.post(
      '/points',
      {
        config: { access: 'account', perMinute: 60 },
        schema: {
          summary: 'Add an unconfirmed point',
          body: newPointSchema,
          response: { 200: pointSchema },
        },
      },
      (request) =>
        db.transaction((tx) =>
          addPoint(tx, request.body, {
            addedBy: viewerOf(request).id,
            createdAt: clock.now(),
          })
        )
    );

    api.post(
      '/points/:id/confirm',
      {
        config: { access: 'account', perMinute: 60 },
        schema: {
          summary: 'Confirm a point while standing at it',
          params: idParamsSchema,
          body: locationFixSchema,
          response: { 200: pointSchema },
        },
      },
      (request) =>
        db.transaction(async (tx) => {
          const pointId = request.params.id;
          await confirmInPerson(
            tx,
            { pointId, userId: viewerOf(request).id, fix: request.body },
            clock.now()
          );
          return pointOnMap(tx, pointId);
        })
    );

    api.post(
      '/points/:id/report',
      {
        config: { access: 'account', perMinute: 60 },
        schema: {
          summary: 'Report a point that is wrong or gone',
          params: idParamsSchema,
          body: reportSchema.nullish(),
          response: { 200: z.object({ reported: z.boolean() }) },
        },
      },
      async (request) => {
        await reportPoint(db, {
          pointId: request.params.id,
          userId: viewerOf(request).id,
          reason: request.body?.reason || null,
        });
        return { reported: true };
      }
    );
  },
};
