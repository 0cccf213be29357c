import type { HouseholdKind } from '../../catalogue/kinds';
import { type Handling, route } from '../handling';

const PASS_IT_ON = 'Pass it on if it can still be used. †';

export const HOUSEHOLD: Record<HouseholdKind, Handling> = {
  hard_plastic: {
    why: 'It is plastic, but it is not packaging.',
    steps: [PASS_IT_ON],
    sourced: route('general', 'FR', 'NL', 'PL'),
    varies:
      'San Francisco recycles hard plastics, as some recycling centres do.',
  },
  sanitary: {
    why: 'It is soiled, and made of mixed materials.',
    steps: ['Wrap it or bag it. †'],
    warnings: ['Never flush it. †'],
    sourced: { ...route('general', 'DE', 'AU'), IN: 'sanitary' },
    varies:
      'India has a sanitary bin, and a few towns take it with organics. †',
  },
  scrap_metal: {
    why: 'It is metal, but not packaging, so it is collected as scrap. †',
    steps: [PASS_IT_ON, 'Wrap any sharp edges. †'],
    warnings: [],
    to: 'centre',
    likely: { JP: 'non_burnable' },
    varies: 'Some towns take small metal things at the kerb. †',
  },
  bulky: {
    why: 'It is too big or heavy for a household bin. †',
    steps: [
      PASS_IT_ON,
      'Take it to a recycling centre, or book a collection. †',
    ],
    warnings: [],
    to: 'centre',
    varies: 'Collections and fees differ by town. †',
  },
  cooking_oil: {
    why: 'Oil blocks drains, and can be made into fuel. †',
    steps: ['Let it cool, and pour it into a bottle. †'],
    warnings: ['Never pour it down the sink. †'],
    to: 'centre',
    varies: 'Some towns take small amounts with food or general waste. †',
  },
  meat: {
    why: 'It is food waste, though not every plant can treat it.',
    sourced: { CA: 'organic', PL: 'general' },
    varies: 'Poland keeps meat and bones out of the organics bin.',
  },
  tea_bag: {
    why: 'The tea composts, but some bags hold plastic. †',
    sourced: route('organic', 'CA', 'IT'),
    varies:
      'It goes with organics in Canada and Italy, and is rubbish in parts of Australia.',
  },
  garden_waste: {
    why: 'Garden waste composts. †',
    steps: ['Shake off soil and stones. †'],
    sourced: route('organic', 'AU', 'NL'),
    varies: 'Many towns collect garden waste apart from food. †',
  },
  worn_textile: {
    why: 'Worn-out cloth can still become rags or fibre. †',
    sourced: {
      ...route('textile', 'FR', 'PL'),
      ...route('general', 'DE', 'SE'),
    },
    varies:
      'France and Poland collect it; Germany and Sweden treat it as residual waste.',
  },
  shoes: {
    why: 'Shoes are collected with clothes.',
    steps: [
      'Make sure that they are clean and dry.',
      'Tie them in pairs, and bag them.',
    ],
    likely: { JP: 'general' },
  },
};
