import type { KeyValueStorage } from './storage';

/** A browser has no keychain; its storage is private to the server's origin. */
export const secureStorage: KeyValueStorage = window.localStorage;
