/** Phones deliver no key presses outside a text field. */
export function useKeys(_onKey: (key: string) => void): void {}
