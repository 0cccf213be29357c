/** A phone build has every screen in it already. */
export function keepAppForOffline(
  _coreParts: (() => Promise<unknown>)[]
): void {}
