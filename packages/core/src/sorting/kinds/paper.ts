import type { PaperKind } from '../../catalogue/kinds';
import { type Handling, route } from '../handling';

const KEEP_OUT_OF_PAPER = {
  steps: ['Keep it out of the paper recycling.'],
  warnings: [],
};

export const PAPER: Record<PaperKind, Handling> = {
  clean_pizza_box: {
    why: 'A clean pizza box is plain corrugated board.',
    steps: [
      'Take out crusts and liners. †',
      'Tear off any greasy part, and flatten the rest. †',
    ],
  },
  greasy_card: {
    why: 'Food and grease soil the fibre.',
    steps: ['Tear off any clean part and recycle that.'],
    warnings: [],
    sourced: route('general', 'NL', 'PL', 'DE'),
    varies:
      'Seattle and Northern Ireland compost it, and US mills accept some grease.',
  },
  receipt: {
    ...KEEP_OUT_OF_PAPER,
    why: 'Thermal paper has a chemical coating.',
    sourced: route('general', 'DE', 'IT', 'PL', 'JP'),
    varies: 'Some British areas take it as paper. †',
  },
  tissue: {
    ...KEEP_OUT_OF_PAPER,
    why: 'It is soiled, and its fibres are too short to recycle.',
    sourced: route('general', 'DE', 'FR'),
    varies: 'Seattle and parts of Italy compost it if only food has soiled it.',
  },
  baking_paper: { ...KEEP_OUT_OF_PAPER, why: 'It has a greaseproof coating.' },
  shredded_paper: {
    why: 'The strips slip through sorting machines. †',
    steps: ['Keep the strips together in a paper bag. †'],
    sourced: { AU: 'general' },
    varies: 'San Francisco takes it bagged; Australia refuses it.',
  },
  window_envelope: {
    why: 'Most mills can take out glue and windows.',
    sourced: { ...route('paper', 'NL', 'AU'), SE: 'general' },
    varies: 'It is rubbish in Sweden, and in Koto in Japan.',
  },
  glitter_wrap: {
    ...KEEP_OUT_OF_PAPER,
    why: 'Glitter and shine are a layer of plastic or metal. †',
  },
  coated_paper: { ...KEEP_OUT_OF_PAPER, why: 'The paper is coated.' },
  egg_box: {
    why: 'A pulp egg box is paper fibre.',
    sourced: route('cardboard', 'NL', 'US'),
    varies: 'Some towns compost it instead. †',
  },
  paper_packaging: {
    why: 'Plain paper packaging is recycled with paper or card. †',
    likely: { SE: 'cardboard' },
  },
  book: {
    why: 'A paperback is nearly all paper. †',
    steps: [
      'Pass it on if it can still be read. †',
      'Take off a hard cover. †',
    ],
    varies: 'Some places refuse books because of their glue. †',
  },
};
