/** A statement shown to users. An unchecked one is general knowledge, with no source behind it. */
export type Claim = { text: string; unchecked: boolean };

/** In the data, a dagger marks what was not checked against a source. */
export function claim(marked: string): Claim {
  return { text: marked.replace(/ ?†/g, ''), unchecked: marked.includes('†') };
}
