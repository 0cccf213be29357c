import type { GlassKind } from '../../catalogue/kinds';
import { type Handling, route } from '../handling';
import { WRAP_BROKEN_GLASS } from '../materials';

const NEVER_WITH_GLASS = {
  steps: [
    'Keep it out of the glass recycling.',
    'Wrap it, so that it cuts nobody. †',
  ],
  warnings: [WRAP_BROKEN_GLASS],
  sourced: route('non_burnable', 'JP'),
};

export const GLASS: Record<GlassKind, Handling> = {
  jar: {
    why: 'A jar is packaging glass, like a bottle.',
    steps: [
      'Empty it.',
      'Check whether your collector wants the lid on or off.',
    ],
  },
  perfume_bottle: {
    why: 'A perfume bottle is packaging glass.',
    sourced: { ES: 'glass' },
    varies: 'It is non-burnable waste in some Japanese towns.',
  },
  broken_bottle: {
    why: 'It is the right glass, but it can cut collectors. †',
    steps: [
      'Pick it up with gloves. †',
      'Take it to a bottle bank rather than leave it loose at the kerb. †',
    ],
    warnings: [WRAP_BROKEN_GLASS],
    sourced: { JP: 'non_burnable' },
    varies: 'Bottle banks take it, but many kerbside collections do not. †',
  },
  drinking_glass: {
    ...NEVER_WITH_GLASS,
    why: 'It melts differently from bottle glass.',
    sourced: { ...route('general', 'PL', 'DE', 'AU'), JP: 'non_burnable' },
    varies: 'Some Italian towns accept it with glass.',
  },
  ceramic: {
    ...NEVER_WITH_GLASS,
    why: 'Ceramics ruin a glass melt.',
    sourced: { ...route('general', 'PL', 'FR'), JP: 'non_burnable' },
    varies: 'It never goes with glass, and some towns want it at a drop-off.',
  },
  heatproof_glass: {
    ...NEVER_WITH_GLASS,
    why: 'Heatproof glass is made differently from bottle glass.',
  },
  flat_glass: {
    ...NEVER_WITH_GLASS,
    why: 'It is not packaging glass.',
    sourced: { ...route('general', 'DE', 'PL'), JP: 'non_burnable' },
    varies: 'It never goes with bottles, and large pieces go to a drop-off. †',
  },
  filament_bulb: {
    ...NEVER_WITH_GLASS,
    why: 'It holds wires, and its glass is not bottle glass.',
    sourced: { ...route('general', 'GB', 'FR'), IN: 'battery', ES: 'centre' },
    likely: { SE: 'centre', JP: 'non_burnable' },
    varies:
      'It is special care waste in India, and goes to a drop-off in Spain.',
  },
};
