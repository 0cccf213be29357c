import { type Bin, bin, dropOff } from '../bin';
import { electricalsAt, fibreIn, recyclablesIn, type Scheme } from '../scheme';

export const US: Scheme = {
  place: 'the United States',
  bins: {
    ...recyclablesIn(bin('recycling', 'Recycling cart')),
    organic: bin('organic', 'Compost cart', {
      note: 'Only where your town offers one.',
    }),
    ...electricalsAt(dropOff('electricals', 'Drop-off')),
    textile: dropOff('textile', 'Donation bin †'),
    general: bin('general', 'Trash'),
  },
  deposit: {
    materials: ['plastic_pet', 'metal_can', 'glass'],
    terms:
      'Ten states (CA, CT, HI, IA, ME, MA, MI, NY, OR, VT) refund mostly 5–10¢.',
  },
  varies: { glass: 'Some towns refuse glass in the cart. †' },
  note: 'Every town sets its own rules. †',
};

const depot = dropOff('centre', 'Depot or donation bin †');
export const CA: Scheme = {
  place: 'Canada',
  bins: {
    ...recyclablesIn(
      bin('recycling', 'Blue box or bag', {
        local: 'bac de récupération †',
        colour: 'usually blue',
        note: 'Paper or glass may be collected separately. †',
      })
    ),
    organic: bin('organic', 'Green bin or cart', {
      local: 'bac brun in Quebec †',
    }),
    battery: dropOff('electricals', 'Drop-off'),
    ewaste: depot,
    textile: depot,
    general: bin('general', 'Garbage', { local: 'ordures †' }),
  },
  deposit: {
    materials: ['plastic_pet', 'metal_can', 'glass'],
    terms: 'Most provinces refund about 10–25¢; what is covered differs.',
  },
  note: 'Each province sets its own rules.',
};

// Homes have two bags; only public bins are split by colour.
const dry = (colour: string): Bin =>
  bin('recycling', 'Dry recyclables', {
    local: 'recicláveis, resíduos secos',
    colour: `${colour} on public bins`,
  });
const ordinary = (colour: string): Bin =>
  bin('general', 'Ordinary waste', {
    local: 'lixo comum, resíduos úmidos',
    colour: `${colour} on public bins`,
  });

export const BR: Scheme = {
  place: 'Brazil',
  bins: {
    plastic_pet: dry('red'),
    plastic_hdpe: dry('red'),
    metal_can: dry('yellow'),
    ...fibreIn(dry('blue')),
    glass: dry('green'),
    organic: ordinary('brown'),
    general: ordinary('grey'),
    ...electricalsAt(
      dropOff('electricals', 'Shop or collection point', {
        colour: 'orange for hazardous waste',
      })
    ),
    textile: dropOff('textile', 'Donation †'),
  },
  note: 'Doorstep collection misses some addresses.',
};
