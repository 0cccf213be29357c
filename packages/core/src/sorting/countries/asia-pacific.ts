import { bin, dropOff } from '../bin';
import { electricalsAt, fibreIn, recyclablesIn, type Scheme } from '../scheme';

const dropOffOrCharity = dropOff('centre', 'Drop-off or charity †', {
  note: 'Never kerbside recycling.',
});
export const AU: Scheme = {
  place: 'Australia',
  bins: {
    ...recyclablesIn(
      bin('recycling', 'Recycling bin', { colour: 'yellow lid' })
    ),
    glass: bin('recycling', 'Recycling bin', {
      colour: 'yellow lid',
      note: 'Victoria is adding a purple-lid glass bin. †',
    }),
    organic: bin('organic', 'Food and garden', {
      local: 'FOGO',
      colour: 'green lid',
      note: 'Some green bins take garden waste only.',
    }),
    ...electricalsAt(dropOffOrCharity),
    textile: dropOffOrCharity,
    general: bin('general', 'General waste', { colour: 'red lid' }),
  },
  deposit: {
    materials: ['plastic_pet', 'metal_can', 'glass'],
    terms: 'Every state and territory refunds 10¢.',
  },
  steps: {
    plastic_pet: [
      'Empty it, and rinse it if it is sticky. †',
      'Check the rule for the cap: some councils treat small lids as rubbish.',
    ],
  },
  note: 'Food collection, cartons and lids differ by council.',
};

export const JP: Scheme = {
  place: 'Japan',
  bins: {
    plastic_pet: bin('pet', 'PET bottles', { local: 'ペットボトル' }),
    plastic_hdpe: bin('plastic', 'Plastic packaging', {
      local: 'プラスチック製容器包装',
    }),
    metal_can: bin('metal', 'Cans', { local: 'かん' }),
    glass: bin('glass', 'Glass bottles', { local: 'びん' }),
    ...fibreIn(
      bin('paper', 'Used paper', { local: '古紙', note: 'Tie it in bundles.' })
    ),
    battery: dropOff('electricals', 'Town collection or shop box †', {
      local: '電池',
    }),
    ewaste: dropOff('electricals', 'Town collection or shop box †', {
      local: '小型家電',
    }),
    textile: dropOff('textile', 'Clothing collection', { local: '衣類・布類' }),
    organic: bin('general', 'Burnable', {
      local: '燃やすごみ',
      note: 'Food goes in with the burnable waste. †',
    }),
    general: bin('general', 'Burnable', { local: '燃やすごみ' }),
    non_burnable: bin('non_burnable', 'Non-burnable', {
      local: '燃やさないごみ',
    }),
  },
  steps: {
    plastic_pet: [
      'Empty it, and rinse it if it is sticky. †',
      'Take off the cap and the label.',
    ],
  },
  note: 'Each town sets its own categories, bags and days. †',
};

const DRY = { local: 'सूखा कचरा †', colour: 'blue' };
const probablyDry = bin('recycling', 'Dry waste †', DRY);
const UNCONFIRMED_DRY = 'Most towns collect this as dry waste. †';
export const IN: Scheme = {
  place: 'India',
  bins: {
    ...recyclablesIn(bin('recycling', 'Dry waste', DRY)),
    organic: bin('organic', 'Wet waste', {
      local: 'गीला कचरा †',
      colour: 'green',
    }),
    battery: dropOff('special_care', 'Special care waste'),
    ewaste: dropOff('electricals', 'Authorised collector †'),
    textile: probablyDry,
    general: probablyDry,
    sanitary: bin('sanitary', 'Sanitary waste', { colour: 'red' }),
  },
  varies: { textile: UNCONFIRMED_DRY, general: UNCONFIRMED_DRY },
  note: 'Four streams are required by law; service on the ground varies. †',
};
