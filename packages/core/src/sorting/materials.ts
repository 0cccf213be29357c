import type { MaterialCode } from '../materials/codes';
import type { Handling } from './handling';

export const BATTERY_WARNINGS = [
  'Never put a battery in a household bin: it can start a fire.',
  'If it is swollen or damaged, do not charge or press it. Keep it from anything flammable and ask the drop-off first. †',
  'If it is hot or smoking, move away and call the emergency services. †',
];
export const WRAP_BROKEN_GLASS = 'Wrap broken glass in paper and box it.';

export const MATERIAL_HANDLING: Record<
  MaterialCode,
  Handling & { steps: readonly string[] }
> = {
  plastic_pet: {
    why: 'PET bottles, marked 1, are collected for recycling.',
    steps: [
      'Empty it, and rinse it if it is sticky. †',
      'Squash it and put the cap back on, unless it carries a deposit. †',
    ],
  },
  plastic_hdpe: {
    why: 'HDPE bottles, marked 2, are collected for recycling.',
    steps: ['Empty it. †', 'Rinse it briefly. †'],
    warnings: ['Bottles that held motor oil or pesticide are hazardous waste.'],
  },
  paper: {
    why: 'Clean, dry paper is collected for recycling.',
    steps: ['Keep it dry and clean. †', 'Take off any plastic wrap. †'],
  },
  cardboard: {
    why: 'Clean, dry card is collected for recycling.',
    steps: [
      'Take out any packing and food. †',
      'Flatten it and keep it dry. †',
    ],
  },
  glass: {
    why: 'Bottles and jars are the glass that gets recycled.',
    steps: ['Empty it.', 'Sort it by colour if the bin asks you to.'],
    warnings: [
      'Bottles and jars only: no drinking glasses, ceramics or window glass.',
    ],
  },
  metal_can: {
    why: 'Steel and aluminium cans are collected for recycling.',
    steps: ['Empty it.', 'Rinse it briefly. The label can stay on.'],
    warnings: ['Mind sharp lids. †'],
  },
  ewaste: {
    why: 'Electrical things have their own collection, and may hide a battery.',
    steps: [
      'Erase any personal data. †',
      'Take out batteries that come out easily. Otherwise hand it in whole.',
    ],
    warnings: [
      'Never put it in a household bin: hidden batteries start fires.',
    ],
  },
  battery: {
    why: 'Batteries start fires in bins and lorries, so they go to a drop-off.',
    steps: [
      'Tape the terminals of lithium batteries, or bag each battery.',
      'Take it to a drop-off.',
    ],
    warnings: BATTERY_WARNINGS,
  },
  organic: {
    why: 'Food scraps can be composted wherever they are collected apart.',
    steps: [
      'Take off packaging and stickers.',
      'Use only the liners that your collector accepts. †',
    ],
  },
  textile: {
    why: 'Clean textiles can be worn again or turned into fibre. †',
    steps: ['Make sure that it is clean and dry.', 'Bag it.'],
  },
  general: {
    why: 'No household recycling collection takes this. †',
    steps: ['Bag it. †', 'Wrap any sharp edges. †'],
    warnings: [
      'No batteries, electronics, chemicals or loose needles in this bin. †',
    ],
  },
};
