import { randomUUID } from 'node:crypto';

import type { Move, Round } from '@recycling/core/games/schemas';
import { DAY_MS, MINUTE_MS } from '@recycling/core/time/periods';
import { describe, expect, it } from 'vitest';

import type { TestUser } from '../../../testing/client';
import { useTestServer } from '../../../testing/test-server';
import { scans } from '../scans/tables';

const server = useTestServer();

const deal = async (
  user: TestUser,
  gameId: string,
  query = ''
): Promise<Round> => (await user.post(`/games/${gameId}/rounds${query}`)).body;

/** A human-paced play that gets the first `mistakes` wrong. */
function movesFor({ deal }: Round, mistakes = 0): Move[] {
  const asked =
    deal.type === 'quiz'
      ? deal.questions.map(({ answer }, at) => ({
          answer,
          appearsMs: at * 2000,
        }))
      : deal.items;
  return asked.map(({ answer, appearsMs }, index) => ({
    index,
    choice: index < mistakes ? Number(answer === 0) : answer,
    atMs: appearsMs + 800,
  }));
}

const send = (user: TestUser, round: Round, moves = movesFor(round)) =>
  user.post(`/games/${round.gameId}/plays`, { roundId: round.id, moves });

async function play(
  user: TestUser,
  gameId: string,
  { mistakes = 0, query = '' } = {}
) {
  const round = await deal(user, gameId, query);
  server.clock.advance(MINUTE_MS);
  return (await send(user, round, movesFor(round, mistakes))).body;
}

const ledgerOf = async (user: TestUser): Promise<number[]> =>
  (await user.get('/ledger')).body.items.map(
    ({ delta }: { delta: number }) => delta
  );
const listed = async (user: TestUser, gameId: string) =>
  (await user.get('/games')).body.items.find(
    ({ id }: { id: string }) => id === gameId
  );

describe('mini-games', () => {
  it('are listed for guests, who are dealt nothing', async () => {
    const { items } = (await server.guest.get('/games')).body;
    expect(items[0]).toMatchObject({
      id: 'sort-quiz',
      kind: 'game',
      title: 'Sort it',
      pointsAvailable: 0,
    });
    expect(
      items.filter(({ kind }: { kind: string }) => kind === 'mission').length
    ).toBeGreaterThanOrEqual(12);
    expect((await server.guest.post('/games/sort-quiz/rounds')).status).toBe(
      401
    );
  });

  it('pay for the first scoring round of each game and day', async () => {
    const user = await server.signUp();
    expect(await play(user, 'sort-quiz', { mistakes: 10 })).toMatchObject({
      points: 0,
      reason: 'no_score',
    });
    expect(
      await play(user, 'sort-quiz', { mistakes: 1, query: '?practice=true' })
    ).toMatchObject({ points: 0, reason: 'practice', isBest: true });
    expect(await play(user, 'sort-quiz', { mistakes: 2 })).toMatchObject({
      points: 24,
      reason: 'first_round',
      isBest: false,
      playedOn: '2027-01-06',
    });
    const second = await play(user, 'sort-quiz');
    expect(second).toMatchObject({ points: 0, reason: 'already_paid_today' });
    expect(await listed(user, 'sort-quiz')).toMatchObject({
      pointsAvailable: 0,
      bestScore: second.score,
    });
    expect((await play(user, 'bin-drop')).points).toBe(30);

    server.clock.set((await user.get('/games')).body.resetsAt);
    expect((await deal(user, 'sort-quiz')).pointsAvailable).toBe(30);
    expect(
      await play(user, 'bin-drop', { mistakes: 2, query: '?untimed=true' })
    ).toMatchObject({ points: 27, total: 20 });
    expect(await ledgerOf(user)).toEqual([27, 30, 24]);
    expect((await user.get('/me')).body.pointsTotal).toBe(81);
  });

  it('score a round once, even when it is sent ten times at once', async () => {
    const user = await server.signUp();
    const round = await deal(user, 'sort-quiz');
    server.clock.advance(MINUTE_MS);
    const replies = await Promise.all(
      Array.from({ length: 10 }, () => send(user, round))
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      200,
      ...Array(9).fill(409),
    ]);
    server.clock.advance(DAY_MS / 2);
    expect((await send(user, round)).body).toMatchObject({
      code: 'already_scored',
      play: { id: round.id, points: 30 },
    });
    expect(await ledgerOf(user)).toEqual([30]);
  });

  it('pay one of several rounds that are sent at once', async () => {
    const user = await server.signUp();
    const rounds = await Promise.all(
      Array.from({ length: 5 }, () => deal(user, 'bin-drop'))
    );
    server.clock.advance(MINUTE_MS);
    const replies = await Promise.all(rounds.map((round) => send(user, round)));
    expect(replies.map(({ body }) => body.points).sort()).toEqual([
      0, 0, 0, 0, 30,
    ]);
    expect(await ledgerOf(user)).toEqual([30]);
  });

  it('pay nothing for an invented score, another’s round or impossible moves', async () => {
    const [user, other] = await Promise.all([server.signUp(), server.signUp()]);
    const round = await deal(user, 'sort-quiz');
    expect((await send(user, round)).body.code).toBe('too_fast');
    server.clock.advance(MINUTE_MS);
    expect(
      (
        await send(
          user,
          round,
          movesFor(round).map((move) => ({ ...move, atMs: move.index }))
        )
      ).body.code
    ).toBe('too_fast');
    expect((await send(user, round, movesFor(round).reverse())).body.code).toBe(
      'illegal_move'
    );
    expect((await send(other, round)).status).toBe(404);
    expect((await send(user, { ...round, gameId: 'bin-drop' })).status).toBe(
      404
    );
    expect(
      (
        await user.post('/games/sort-quiz/plays', {
          roundId: round.id,
          score: 9999,
        })
      ).status
    ).toBe(400);
    expect((await user.post('/games/chess/rounds')).status).toBe(404);
    expect(
      (
        await user.post('/games/sort-quiz/plays', {
          roundId: round.id,
          moves: [],
          score: 9999,
          points: 30,
        })
      ).body
    ).toMatchObject({ score: 0, points: 0 });
    expect([await ledgerOf(user), await ledgerOf(other)]).toEqual([[], []]);
  });

  it('let a round lapse after a day', async () => {
    const user = await server.signUp();
    const round = await deal(user, 'sort-quiz');
    server.clock.advance(DAY_MS);
    expect((await send(user, round)).body.code).toBe('round_expired');
    await server.runJob('discard-expired-rounds');
    expect((await send(user, round)).status).toBe(404);
  });

  it('use the player’s own bins, and bring back mistakes and corrected scans', async () => {
    const user = await server.signUp({ country: 'DE' });
    const first = await deal(user, 'sort-quiz');
    server.clock.advance(MINUTE_MS);
    await send(user, first, movesFor(first, 1));
    server.clock.advance(MINUTE_MS);
    await server.services.db
      .insert(scans)
      .values({
        id: randomUUID(),
        userId: user.id,
        itemName: 'Till receipt',
        itemId: 'receipt',
        materialCode: 'general',
        confidence: 0.9,
        correctedByUser: true,
        createdAt: server.clock.now(),
      });

    const { deal: next } = await deal(user, 'sort-quiz');
    const asked = ({ questions }: { questions?: unknown[]; type: string }) =>
      questions as { itemId: string; isReview: boolean; place: string }[];
    const reviews = asked(next).filter(({ isReview }) => isReview);
    expect(reviews.map(({ itemId }) => itemId)).toEqual([
      asked(first.deal)[0]!.itemId,
      'receipt',
    ]);
    expect(reviews[0]!.place).toBe('Germany');
    expect((await user.get('/games/memories')).body.items).toContainEqual(
      expect.objectContaining({ itemId: 'receipt', step: 0 })
    );
  });
});

describe('missions', () => {
  it('pay 15 for the first pass and 3 on a later day', async () => {
    server.clock.set('2027-02-01T12:00:00Z');
    const user = await server.signUp();
    expect(await play(user, 'glass', { mistakes: 2 })).toMatchObject({
      points: 0,
      reason: 'not_passed',
    });
    expect(await listed(user, 'glass')).toMatchObject({
      passed: false,
      pointsAvailable: 15,
    });
    expect(await play(user, 'glass', { mistakes: 1 })).toMatchObject({
      points: 15,
      reason: 'first_pass',
    });
    expect(await play(user, 'glass')).toMatchObject({
      points: 0,
      reason: 'already_paid_today',
    });
    server.clock.advance(DAY_MS);
    expect(await listed(user, 'glass')).toMatchObject({
      passed: true,
      pointsAvailable: 3,
    });
    expect(await play(user, 'glass')).toMatchObject({
      points: 3,
      reason: 'later_pass',
    });
    expect(await ledgerOf(user)).toEqual([3, 15]);
  });
});
