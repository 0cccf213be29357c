import type { HazardKind } from '../../catalogue/kinds';
import type { Handling } from '../handling';
import { BATTERY_WARNINGS } from '../materials';

export const HAZARDS: Record<HazardKind, Handling> = {
  led_bulb: {
    why: 'An LED bulb holds electronics.',
    steps: ['Keep it whole, and take it to a drop-off.'],
    warnings: ['Never put it in the glass recycling.'],
    sourced: { FR: 'ewaste' },
    varies:
      'A few British councils allow it in general waste, but a drop-off is always right.',
  },
  fluorescent: {
    why: 'Fluorescent lamps hold mercury.',
    steps: ['Carry it in a box, so that it stays whole. †'],
    warnings: ['Do not break it: it holds mercury. †'],
  },
  vape: {
    why: 'A vape holds a lithium cell.',
    steps: ['Hand it in whole, at a shop or a drop-off.'],
    warnings: [
      'Do not take it apart.',
      'Never put it in any bin with its cell inside: it can start a fire.',
    ],
  },
  hidden_battery: {
    why: 'There is a battery hidden inside.',
    steps: [
      'Take out batteries that come out easily. Otherwise hand it in whole.',
    ],
  },
  cable: {
    why: 'It is electrical, and it tangles in sorting machines. †',
    steps: ['Coil it up. †'],
    warnings: [],
  },
  large_appliance: {
    why: 'Appliances have their own collection.',
    steps: [
      'Ask the shop that delivers its replacement to take it, or book a collection. †',
    ],
  },
  ink_cartridge: {
    why: 'It holds ink and often a chip, and many can be refilled. †',
    steps: [
      'Bag it, so that it does not leak. †',
      'Return it to a shop or to its maker. †',
    ],
    warnings: [],
    varies: 'Take-back schemes differ by shop and maker. †',
  },
  lithium: { why: 'Lithium batteries can catch fire when they are crushed.' },
  button_cell: {
    why: 'Even a tiny cell is a fire risk.',
    warnings: [
      'Keep button cells from children: swallowing one is an emergency. †',
      ...BATTERY_WARNINGS,
    ],
  },
  alkaline: {
    why: 'Its metals can be recovered, so it goes back to a shop or a drop-off.',
  },
  car_battery: {
    why: 'It holds lead and acid. †',
    steps: [
      'Keep it upright. †',
      'Take it to a garage or a recycling centre. †',
    ],
    to: 'hazardous',
  },
  pressurised: {
    why: 'It is under pressure, and can explode in a bin lorry.',
    steps: [
      'Keep it away from heat. †',
      'Take it to a recycling centre that accepts hazardous waste.',
    ],
    warnings: [
      'Never pierce or crush it, and never put it in a household bin.',
    ],
    to: 'hazardous',
  },
  chemical: {
    why: 'Household chemicals need special treatment. †',
    steps: ['Keep it closed, in its own container. †'],
    warnings: ['Never pour it down a drain or put it in a household bin. †'],
    to: 'hazardous',
  },
  medicine: {
    why: 'Pharmacies dispose of unused medicines safely.',
    steps: ['Leave it in its packaging. †', 'Return it to a pharmacy.'],
    warnings: ['Keep it from children, and do not flush it. †'],
    to: 'pharmacy',
    sourced: { FR: 'pharmacy' },
    varies: 'Some places allow medicines in the rubbish. Ask a pharmacist.',
  },
  sharps: {
    why: 'A loose needle can injure and infect whoever handles the waste.',
    steps: [
      'Put it straight into a sharps container.',
      'Ask a pharmacy or clinic where to hand the container in. †',
    ],
    warnings: ['Never put a needle in recycling, or loose in any bin.'],
    to: 'sharps',
  },
};
