import type { CatalogueItem } from '../catalogue/item';
import { itemById } from '../catalogue/items';
import type { ItemKind } from '../catalogue/kinds';
import type { MaterialCode } from '../materials/codes';
import type { Bin } from './bin';
import { type Claim, claim } from './claim';
import { GENERIC_BINS } from './countries/generic';
import type { Handling } from './handling';
import { GLASS } from './kinds/glass';
import { HAZARDS } from './kinds/hazards';
import { HOUSEHOLD } from './kinds/household';
import { PACKAGING } from './kinds/packaging';
import { PAPER } from './kinds/paper';
import { MATERIAL_HANDLING } from './materials';
import type { AdviceCountry, Destination, Scheme } from './scheme';
import { adviceCountry, schemeOf } from './schemes';

export type Advice = {
  /** True when the country's own rules are not known, which the app must say. */
  generic: boolean;
  bin: Bin;
  /** Why the item goes there. */
  reason: Claim;
  steps: Claim[];
  warnings: Claim[];
  /** To be shown before the bin: a container with a deposit goes back to the shop. */
  deposit: Claim | null;
  /** Set when places disagree and the country's own answer is not certain. */
  varies: Claim | null;
  /** Caveats about the bin and the country. */
  notes: Claim[];
  /** Dangerous in any household bin. */
  hazardous: boolean;
  /** There is one answer for the whole country, so a game may ask for it. */
  settled: boolean;
};

export type AdviceRequest = {
  material: MaterialCode;
  itemId?: string | null;
  country?: string | null;
};

const KIND_HANDLING: Record<ItemKind, Handling> = {
  ...PACKAGING,
  ...PAPER,
  ...GLASS,
  ...HAZARDS,
  ...HOUSEHOLD,
};
const HAZARDOUS: readonly Destination[] = [
  'battery',
  'ewaste',
  'hazardous',
  'pharmacy',
  'sharps',
];
const UNSOURCED_ROUTE = 'We have no source for this item in your country. †';

function depositFor(
  scheme: Scheme,
  material: MaterialCode,
  item?: CatalogueItem
): Claim | null {
  const returnable = !item || item.kind === 'deposit_container';
  return returnable && scheme.deposit?.materials.includes(material)
    ? claim(
        `If it carries a deposit mark, return it uncrushed. ${scheme.deposit.terms}`
      )
    : null;
}

type Route = { to: Destination; doubt: string | undefined; unsourced: boolean };

function routeFor(
  material: MaterialCode,
  own: Handling | null,
  country: AdviceCountry | null
): Route {
  const sourced = country ? own?.sourced?.[country] : undefined;
  if (sourced) return { to: sourced, doubt: undefined, unsourced: false };
  const likely = country ? own?.likely?.[country] : undefined;
  const to = likely ?? own?.to ?? material;
  const { varies }: { varies?: Partial<Record<Destination, string>> } =
    schemeOf(country);
  return {
    to,
    doubt: own?.varies ?? varies?.[to],
    unsourced: likely !== undefined,
  };
}

/** The item's own advice overrides its material's, and the country's overrides the generic. */
export function adviceFor({
  material,
  itemId,
  country,
}: AdviceRequest): Advice {
  const named = itemById(itemId);
  // After "Not right?", the item that was first recognised no longer applies.
  const item = named?.material === material ? named : undefined;
  const own = item?.kind ? KIND_HANDLING[item.kind] : null;
  const usual = MATERIAL_HANDLING[material];
  const scheme = schemeOf(country);
  const { to, doubt, unsourced } = routeFor(
    material,
    own,
    adviceCountry(country)
  );
  const bin = scheme.bins[to] ?? GENERIC_BINS[to];
  const countryNotes = [unsourced ? UNSOURCED_ROUTE : undefined, scheme.note];
  return {
    generic: scheme.place === null,
    bin,
    reason: claim((own ?? usual).why),
    steps: (own?.steps ?? scheme.steps?.[material] ?? usual.steps).map(claim),
    warnings: (own?.warnings ?? usual.warnings ?? []).map(claim),
    deposit: depositFor(scheme, material, item),
    varies: doubt ? claim(doubt) : null,
    notes: [
      ...(bin.note ? [bin.note] : []),
      ...countryNotes.flatMap((note) => (note ? [claim(note)] : [])),
    ],
    hazardous: HAZARDOUS.includes(to),
    settled: !doubt && !unsourced,
  };
}

/** Whether places disagree about the item anywhere, whatever the answer in one country. */
export function variesByPlace(item: CatalogueItem): boolean {
  return item.kind !== null && KIND_HANDLING[item.kind].varies !== undefined;
}
