import fc from 'fast-check';
import { expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS, utcDate } from '../time/periods';
import { cappedAward, fullAward } from './award';

const NEAR_MIDNIGHT = Date.parse('2026-12-31T22:30:00Z');

const disposals = fc.array(
  fc.record({
    createdAt: fc
      .integer({ min: 0, max: 180 })
      .map((minutes) => new Date(NEAR_MIDNIGHT + minutes * MINUTE_MS)),
    materialCode: fc.constant('glass'),
    pointId: fc.constantFrom('a', 'a', 'a', 'b'),
    method: fc.constant('location'),
    quantity: fc.constantFrom(1, 1, 1, 2, 7),
  }),
  { maxLength: 60, size: 'max' }
);

it('holds both caps in whatever order actions arrive', () => {
  fc.assert(
    fc.property(disposals, (arrivals) => {
      const paid = [];
      for (const action of arrivals) {
        const { points, cap } = cappedAward(action, paid);
        expect(cap === null).toBe(points === fullAward(action).points);
        if (points > 0) paid.push({ ...action, points });
      }
      for (const { createdAt, pointId } of paid) {
        const thatDay = paid.filter(
          (other) => utcDate(other.createdAt) === utcDate(createdAt)
        );
        expect(
          thatDay.reduce((sum, { points }) => sum + points, 0)
        ).toBeLessThanOrEqual(200);
        const nextHour = paid.filter(
          (other) =>
            other.pointId === pointId &&
            other.createdAt >= createdAt &&
            other.createdAt - createdAt < HOUR_MS
        );
        expect(nextHour.length).toBeLessThanOrEqual(5);
      }
    })
  );
});
