import { recycledKg } from '@recycling/core/impact/measure';
import { utcWeekStart } from '@recycling/core/time/periods';
import { sql } from 'drizzle-orm';

import type { Db } from '../../platform/database/database';
import { jsonRows } from '../../platform/database/rows';
import type { VerifiedAction } from '../actions/tables';

/** Runs in the transaction that verifies the actions, with their users locked. A user may appear several times. */
export async function addToImpact(
  tx: Db,
  actions: readonly VerifiedAction[]
): Promise<void> {
  const gains = actions.map((action) => ({
    owner: action.userId,
    week: utcWeekStart(action.createdAt),
    material: action.materialCode,
    items: action.quantity,
    kg: recycledKg(action.materialCode, action.weightKg),
    co2e: action.co2eKg,
  }));
  await tx.execute(
    sql`insert into impact_weeks as held (user_id, week_start, material_code, items, weight_kg, co2e_kg)
      select owner, week, material, sum(items), sum(kg), sum(co2e)
      from ${jsonRows(gains)} as gain(owner uuid, week timestamptz, material text, items int, kg float8, co2e float8)
      group by owner, week, material
      on conflict (user_id, week_start, material_code) do update set
        items = held.items + excluded.items,
        weight_kg = held.weight_kg + excluded.weight_kg,
        co2e_kg = held.co2e_kg + excluded.co2e_kg`
  );
}
