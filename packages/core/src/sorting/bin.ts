import { type Claim, claim } from './claim';

export const BIN_COLOURS = [
  'yellow',
  'blue',
  'green',
  'brown',
  'grey',
  'black',
  'orange',
  'red',
] as const;
export type BinColour = (typeof BIN_COLOURS)[number];

export type Bin = {
  /** The same for every material that shares the bin within a country. */
  id: string;
  name: string;
  localName: string | null;
  /** Null where the country has no dependable colour. */
  colour: BinColour | null;
  /** The colour in words: "yellow lid", "brown or green". */
  colourLabel: string | null;
  /** Somewhere to take the item, never a household bin. */
  dropOff: boolean;
  /** The name, local name or colour was not checked against a source. */
  unchecked: boolean;
  note: Claim | null;
};

type BinDetails = { local?: string; colour?: string; note?: string };

export function bin(
  id: string,
  name: string,
  { local, colour, note }: BinDetails = {}
): Bin {
  const text = (marked?: string): string | null =>
    marked ? claim(marked).text : null;
  return {
    id,
    name: claim(name).text,
    localName: text(local),
    colour:
      colour
        ?.split(/\W+/)
        .flatMap((word) => BIN_COLOURS.filter((known) => known === word))[0] ??
      null,
    colourLabel: text(colour),
    dropOff: false,
    unchecked: claim([name, local, colour].join()).unchecked,
    note: note ? claim(note) : null,
  };
}

export function dropOff(id: string, name: string, details?: BinDetails): Bin {
  return { ...bin(id, name, details), dropOff: true };
}
