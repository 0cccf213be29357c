import { accountsFeature } from './accounts';
import { actionsFeature } from './actions';
import type { Feature } from './feature';
import { gamesFeature } from './games';
import { healthFeature } from './health';
import { impactFeature } from './impact';
import { ledgerFeature } from './ledger';
import { materialsFeature } from './materials';
import { mediaFeature } from './media';
import { pointsFeature } from './points';
import { scansFeature } from './scans';

export const FEATURES: readonly Feature[] = [
  accountsFeature,
  actionsFeature,
  gamesFeature,
  healthFeature,
  impactFeature,
  ledgerFeature,
  materialsFeature,
  mediaFeature,
  pointsFeature,
  scansFeature,
  // Keep one feature a line, in alphabetical order.
];
