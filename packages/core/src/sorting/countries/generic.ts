import { type Bin, bin, dropOff } from '../bin';
import { type Destination, fibreIn, type Scheme } from '../scheme';

const plastic = bin('plastic', 'Plastic recycling');
const general = bin('general', 'General waste');

export const GENERIC_BINS: Record<Destination, Bin> = {
  plastic_pet: plastic,
  plastic_hdpe: plastic,
  ...fibreIn(bin('paper', 'Paper and card recycling')),
  glass: bin('glass', 'Glass recycling'),
  metal_can: bin('metal', 'Metal recycling'),
  organic: bin('organic', 'Food waste', {
    note: 'Only where food is collected.',
  }),
  battery: dropOff('battery', 'Battery drop-off'),
  ewaste: dropOff('electricals', 'Electronics drop-off'),
  textile: dropOff('textile', 'Clothes bank'),
  general,
  non_burnable: general,
  sanitary: general,
  centre: dropOff('centre', 'Recycling centre'),
  hazardous: dropOff('hazardous', 'Hazardous waste drop-off'),
  pharmacy: dropOff('pharmacy', 'Pharmacy'),
  sharps: dropOff('sharps', 'Sharps container'),
};

/** For a country whose rules we have not checked: plain names and no colours. */
export const GENERIC: Scheme = { place: null, bins: GENERIC_BINS };
