import { type Game, GAMES } from '@recycling/core/games/round';
import {
  gameListSchema,
  gamePlaySchema,
  itemMemorySchema,
  playRequestSchema,
  roundOptionsSchema,
  roundSchema,
} from '@recycling/core/games/schemas';
import { pageOf } from '@recycling/core/http/envelopes';
import { nextUtcDayStart } from '@recycling/core/time/periods';
import * as z from 'zod';

import { memberOf } from '../../http/api';
import { transaction } from '../../platform/database/database';
import { notFound } from '../../platform/errors';
import type { Feature } from '../feature';
import { listGames } from './listing';
import { readMemories } from './memories';
import { scorePlay } from './plays';
import { discardExpiredRounds, openRound } from './rounds';

const params = z.object({ id: z.string() });

function gameAt({ id }: { id: string }): Game {
  const game = GAMES.find((candidate) => candidate.id === id);
  if (!game) throw notFound('The game');
  return game;
}

export const gamesFeature: Feature = {
  routes(api, services) {
    const { db, clock } = services;

    api.get(
      '/games',
      {
        config: { access: 'guest' },
        schema: {
          summary:
            'The mini-games and missions, with what each can still pay the caller today',
          response: { 200: gameListSchema },
        },
      },
      async ({ viewer }) => {
        const now = clock.now();
        return {
          items: await listGames(db, viewer?.id ?? null, now),
          resetsAt: nextUtcDayStart(now).toISOString(),
        };
      }
    );

    api.get(
      '/games/memories',
      {
        schema: {
          summary:
            'The items that the caller has been asked about, and when each comes back',
          response: { 200: pageOf(itemMemorySchema) },
        },
      },
      async (request) => ({ items: await readMemories(db, memberOf(request)) })
    );

    api.post(
      '/games/:id/rounds',
      {
        config: { perMinute: 60 },
        schema: {
          summary: 'Deal a round',
          params,
          querystring: roundOptionsSchema,
          response: { 200: roundSchema },
        },
      },
      (request) =>
        openRound(services, memberOf(request), {
          ...request.query,
          gameId: gameAt(request.params).id,
        })
    );

    api.post(
      '/games/:id/plays',
      {
        config: { perMinute: 60 },
        schema: {
          summary: 'Score a round from its moves, once',
          params,
          body: playRequestSchema,
          response: { 200: gamePlaySchema },
        },
      },
      (request) => {
        const submission = {
          ...request.body,
          member: memberOf(request),
          game: gameAt(request.params),
        };
        return transaction(db, (tx) => scorePlay(tx, submission, clock.now()));
      }
    );
  },
  jobs: [
    {
      name: 'discard-expired-rounds',
      cron: '17 * * * *',
      run: discardExpiredRounds,
    },
  ],
};
