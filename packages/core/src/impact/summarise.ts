import { MATERIAL_CODES, type MaterialCode } from '../materials/codes';
import { utcWeekStart, WEEK_MS } from '../time/periods';
import { FACTORS } from './factors';
import type { Amounts, Impact } from './schemas';

const WEEKS_SHOWN = 12;

type MaterialWeek = Amounts & { weekStart: Date; materialCode: MaterialCode };

function addUp(rows: readonly Amounts[]): Amounts {
  // Rounding to the milligram drops the noise of adding floats.
  const sum = (field: keyof Amounts): number =>
    Number(rows.reduce((total, row) => total + row[field], 0).toFixed(6));
  return {
    items: sum('items'),
    weightKg: sum('weightKg'),
    co2eKg: sum('co2eKg'),
  };
}

export function summariseImpact(
  rows: readonly MaterialWeek[],
  now: Date
): Impact {
  const firstWeek = utcWeekStart(now).getTime() - (WEEKS_SHOWN - 1) * WEEK_MS;
  return {
    totals: addUp(rows),
    weeks: Array.from({ length: WEEKS_SHOWN }, (_, index) => {
      const start = firstWeek + index * WEEK_MS;
      return {
        start: new Date(start).toISOString(),
        ...addUp(rows.filter(({ weekStart }) => weekStart.getTime() === start)),
      };
    }),
    byMaterial: MATERIAL_CODES.map((code) => ({
      code,
      ...addUp(rows.filter(({ materialCode }) => materialCode === code)),
    }))
      .filter(({ items }) => items > 0)
      .sort((a, b) => b.weightKg - a.weightKg),
    factors: MATERIAL_CODES.map((code) => ({ code, ...FACTORS[code] })),
  };
}
