import { bin, dropOff } from '../bin';
import { electricalsAt, fibreIn, packagingIn, type Scheme } from '../scheme';

const EMPTY_IS_ENOUGH = {
  plastic_hdpe: ['Empty it. There is no need to rinse.'],
};
const SORT_BY_COLOUR = {
  glass: ['Empty it.', 'Sort it by the colour of the glass.'],
};

const dryRecycling = bin('recycling', 'Dry recycling');
export const GB: Scheme = {
  place: 'England',
  bins: {
    ...packagingIn(dryRecycling),
    glass: bin('recycling', 'Dry recycling', {
      note: 'Some councils collect glass separately.',
    }),
    ...fibreIn(
      bin('paper', 'Paper and card', {
        note: 'Some councils collect it with the dry recycling.',
      })
    ),
    organic: bin('organic', 'Food caddy'),
    ...electricalsAt(dropOff('electricals', 'Shop or recycling centre')),
    textile: dropOff('textile', 'Clothes bank †'),
    general: bin('general', 'General waste'),
  },
  note: 'These are England’s default collections. Bin colours differ by council.',
};

export const DE: Scheme = {
  place: 'Germany',
  bins: {
    ...packagingIn(
      bin('packaging', 'Packaging', {
        local: 'Gelbe Tonne, Gelber Sack',
        colour: 'yellow',
        note: 'Some towns use a Wertstofftonne instead.',
      })
    ),
    ...fibreIn(
      bin('paper', 'Paper', {
        local: 'Papiertonne',
        colour: 'blue, sometimes green',
      })
    ),
    glass: bin('glass', 'Bottle bank', {
      local: 'Glascontainer',
      note: 'Blue glass goes with green.',
    }),
    organic: bin('organic', 'Organics', {
      local: 'Biotonne',
      colour: 'brown or green',
    }),
    ...electricalsAt(
      dropOff('electricals', 'Shop or recycling yard', {
        local: 'Wertstoffhof',
      })
    ),
    textile: dropOff('textile', 'Clothes bank', {
      local: 'Altkleidercontainer',
    }),
    general: bin('general', 'Residual', {
      local: 'Restmüll',
      colour: 'black or grey',
    }),
    centre: dropOff('centre', 'Recycling yard', { local: 'Wertstoffhof' }),
  },
  deposit: {
    materials: ['plastic_pet', 'metal_can', 'glass'],
    terms:
      'Pfand is €0.25 on single-use containers, and €0.08 or €0.15 on refillable ones.',
  },
  steps: { ...EMPTY_IS_ENOUGH, ...SORT_BY_COLOUR },
};

const bacJaune = bin('recycling', 'Sorting bin', {
  local: 'bac jaune',
  colour: 'yellow',
});
const decheterie = dropOff('centre', 'Recycling centre', {
  local: 'déchèterie',
});
export const FR: Scheme = {
  place: 'France',
  bins: {
    ...packagingIn(bacJaune),
    paper: bacJaune,
    cardboard: bin('recycling', 'Sorting bin', {
      local: 'bac jaune',
      colour: 'yellow',
      note: 'Big boxes go to the déchèterie.',
    }),
    glass: bin('glass', 'Glass bank', {
      local: 'conteneur à verre',
      colour: 'green or white',
    }),
    organic: bin('organic', 'Food waste', {
      local: 'biodéchets',
      colour: 'brown',
      note: 'Not yet collected everywhere.',
    }),
    ...electricalsAt(decheterie),
    textile: dropOff('textile', 'Textile bank'),
    general: bin('general', 'Household waste', {
      local: 'ordures ménagères',
      colour: 'grey or black',
    }),
    centre: decheterie,
  },
  steps: EMPTY_IS_ENOUGH,
};

const puntoLimpio = dropOff('centre', 'Recycling point', {
  local: 'punto limpio',
});
export const ES: Scheme = {
  place: 'Spain',
  bins: {
    ...packagingIn(
      bin('packaging', 'Packaging', {
        local: 'contenedor amarillo',
        colour: 'yellow',
      })
    ),
    ...fibreIn(
      bin('paper', 'Paper', { local: 'contenedor azul', colour: 'blue' })
    ),
    glass: bin('glass', 'Glass', {
      local: 'contenedor verde',
      colour: 'green',
    }),
    organic: bin('organic', 'Organics', {
      local: 'contenedor marrón',
      colour: 'brown',
      note: 'Brown bins are not everywhere. †',
    }),
    ...electricalsAt(puntoLimpio),
    textile: dropOff('textile', 'Clothes bank †', {
      local: 'contenedor de ropa',
    }),
    general: bin('general', 'Residual', { local: 'resto', colour: 'grey' }),
    centre: puntoLimpio,
  },
};

const centroDiRaccolta = dropOff('centre', 'Collection centre †', {
  local: 'centro di raccolta',
});
export const IT: Scheme = {
  place: 'Italy',
  bins: {
    ...packagingIn(
      bin('packaging', 'Plastic and metals', {
        local: 'plastica e metalli',
        colour: 'yellow',
      })
    ),
    ...fibreIn(
      bin('paper', 'Paper', { local: 'carta e cartone', colour: 'blue' })
    ),
    glass: bin('glass', 'Glass', { local: 'vetro', colour: 'green' }),
    organic: bin('organic', 'Organics', {
      local: 'organico, umido',
      colour: 'brown',
    }),
    ...electricalsAt(centroDiRaccolta),
    textile: dropOff('textile', 'Clothes bank †', { local: 'abiti usati' }),
    general: bin('general', 'Residual', {
      local: 'indifferenziato',
      colour: 'grey',
    }),
    centre: centroDiRaccolta,
  },
  varies: { metal_can: 'Cans go with glass in some towns.' },
  note: 'Go by the bin’s name: many towns do not follow the standard colours.',
};

export const NL: Scheme = {
  place: 'the Netherlands',
  bins: {
    ...packagingIn(
      bin('packaging', 'Plastic, metal and drink cartons', {
        local: 'PMD',
        colour: 'orange',
        note: 'Some towns have no PMD bin, and sort it out of the residual waste.',
      })
    ),
    ...fibreIn(
      bin('paper', 'Paper', { local: 'oud papier en karton', colour: 'blue' })
    ),
    glass: bin('glass', 'Bottle bank', { local: 'glas' }),
    organic: bin('organic', 'Kitchen and garden', {
      local: 'GFT',
      colour: 'green †',
    }),
    ...electricalsAt(
      dropOff('electricals', 'Shop or recycling centre †', {
        local: 'milieustraat',
      })
    ),
    textile: dropOff('textile', 'Textile bank', { local: 'textiel' }),
    general: bin('general', 'Residual', {
      local: 'restafval',
      colour: 'grey †',
    }),
    centre: dropOff('centre', 'Recycling centre †', { local: 'milieustraat' }),
  },
  deposit: {
    materials: ['plastic_pet', 'metal_can'],
    terms:
      'Statiegeld is €0.15 on cans and small bottles, and €0.25 on large bottles.',
  },
  steps: EMPTY_IS_ENOUGH,
};

const plastic = bin('plastic', 'Plastic packaging', {
  local: 'plastförpackningar',
});
const atervinningscentral = dropOff('centre', 'Recycling centre †', {
  local: 'återvinningscentral',
});
export const SE: Scheme = {
  place: 'Sweden',
  bins: {
    plastic_pet: plastic,
    plastic_hdpe: plastic,
    metal_can: bin('metal', 'Metal packaging', {
      local: 'metallförpackningar',
    }),
    cardboard: bin('cardboard', 'Paper packaging', {
      local: 'pappersförpackningar',
    }),
    paper: bin('paper', 'Newspapers', { local: 'tidningar och returpapper' }),
    glass: bin('glass', 'Glass packaging', {
      local: 'glasförpackningar',
      note: 'Clear and coloured glass go apart.',
    }),
    organic: bin('organic', 'Food waste', { local: 'matavfall' }),
    ...electricalsAt(atervinningscentral),
    textile: dropOff('textile', 'Textile collection', {
      local: 'textilavfall',
    }),
    general: bin('general', 'Residual', { local: 'restavfall' }),
    centre: atervinningscentral,
  },
  deposit: {
    materials: ['plastic_pet', 'metal_can'],
    terms:
      'Pant is SEK 2 on cans and small PET bottles, and SEK 3 on large ones.',
  },
  steps: SORT_BY_COLOUR,
  note: 'Shared symbols, not colours, identify the bins.',
};

const pszok = dropOff('centre', 'Municipal drop-off', { local: 'PSZOK' });
export const PL: Scheme = {
  place: 'Poland',
  bins: {
    ...packagingIn(
      bin('packaging', 'Metals and plastics', {
        local: 'metale i tworzywa sztuczne',
        colour: 'yellow',
      })
    ),
    ...fibreIn(bin('paper', 'Paper', { local: 'papier', colour: 'blue' })),
    glass: bin('glass', 'Glass', { local: 'szkło', colour: 'green' }),
    organic: bin('organic', 'Organics', {
      local: 'bio',
      colour: 'brown',
      note: 'No meat or bones.',
    }),
    ...electricalsAt(
      dropOff('centre', 'Municipal drop-off', {
        local: 'PSZOK',
        note: 'Shops take these back too.',
      })
    ),
    textile: pszok,
    general: bin('general', 'Mixed', {
      local: 'odpady zmieszane',
      colour: 'black',
    }),
    centre: pszok,
  },
  deposit: {
    materials: ['plastic_pet', 'metal_can', 'glass'],
    terms:
      'Kaucja is PLN 0.50 on PET up to 3 L and cans up to 1 L, and PLN 1 on refillable glass.',
  },
};
