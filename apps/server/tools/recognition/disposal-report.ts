import { missingFromProof } from '@recycling/core/actions/refusal';
import {
  MATERIAL_CODES,
  type MaterialCode,
} from '@recycling/core/materials/codes';

import type { Calibration } from '../../src/features/recognition/classifier-files';
import { scoreDisposal } from '../../src/features/recognition/inspect-disposal';
import { type InspectedCase, isHonest } from './disposal-cases';
import { share, table } from './markdown';

type Claim = { inspected: InspectedCase; material: MaterialCode };

export function disposalReport(
  cases: InspectedCase[],
  calibration: Calibration
): string {
  const claims = cases.flatMap((inspected) =>
    MATERIAL_CODES.map((material): Claim => ({ inspected, material }))
  );
  const missing = ({
    inspected,
    material,
  }: Claim): ReturnType<typeof missingFromProof> =>
    missingFromProof(scoreDisposal(inspected, material, calibration));
  const isTrue = ({ inspected, material }: Claim): boolean =>
    inspected.material === material;
  const of = (kind: InspectedCase['kind']): Claim[] =>
    claims.filter(({ inspected }) => inspected.kind === kind);
  const groups: [string, Claim[]][] = [
    ['Honest, real', of('disposal').filter(isTrue)],
    ['Honest, composite', of('composite').filter(isTrue)],
    ['An item with no bin', of('item').filter(isTrue)],
    ['A bin with no item, claimed as each material', of('bin')],
    [
      'An honest photo, claimed as each wrong material',
      claims.filter((claim) => isHonest(claim.inspected) && !isTrue(claim)),
    ],
    ['An unrelated photo, claimed as each material', of('scene')],
  ];
  return table(
    ['Disposal photo', 'Accepted', 'Bin seen', 'Item seen'],
    groups.map(([title, group]) => [
      title,
      ...[[null], [null, 'item'], [null, 'bin']].map((outcomes) =>
        share(group, (claim) => outcomes.includes(missing(claim)))
      ),
    ])
  );
}
