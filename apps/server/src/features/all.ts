import { accountsFeature } from './accounts';
import { actionsFeature } from './actions';
import type { Feature } from './feature';
import { healthFeature } from './health';
import { ledgerFeature } from './ledger';
import { mediaFeature } from './media';

export const FEATURES: readonly Feature[] = [
  accountsFeature,
  actionsFeature,
  healthFeature,
  ledgerFeature,
  mediaFeature,
  // Keep one feature a line, in alphabetical order.
];
