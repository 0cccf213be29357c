import { MAX_PENDING_HOURS } from '@recycling/core/actions/timing';
import {
  PRESENCE_RADIUS_M,
  REQUIRED_ACCURACY_M,
} from '@recycling/core/geo/presence';
import type { MaterialCode } from '@recycling/core/materials/codes';
import i18next from 'i18next';

import type { Rejection } from '@/store/refused-actions';

/** A refusal in the user's language, with its figures and the other method. */
export function explainRejection(
  { refusal, reason }: Rejection,
  materialCode: MaterialCode
): string {
  const t = i18next.getFixedT(null, 'verify', 'refused');
  const material = i18next.t(`materials.${materialCode}`);
  const limits = {
    material,
    radius: PRESENCE_RADIUS_M,
    needed: REQUIRED_ACCURACY_M,
    hours: MAX_PENDING_HOURS,
  };
  switch (refusal?.code) {
    case undefined:
      return reason;
    case 'poor_accuracy':
      return refusal.accuracyM === null
        ? t('unknown_accuracy', limits)
        : t('poor_accuracy', { ...limits, accuracy: refusal.accuracyM });
    case 'too_far':
      return refusal.nearestM === null
        ? t('none_near', limits)
        : t('too_far', { ...limits, distance: refusal.nearestM });
    case 'photo_unconvincing':
      return `${t(`missing.${refusal.missing}`, limits)} ${t(refusal.triesLeft > 0 ? 'retryOnce' : 'photo_tries_used')}`;
    default:
      // A newer server may know refusals that this release does not.
      return refusal
        ? t(refusal.code, { ...limits, defaultValue: reason })
        : reason;
  }
}

/** Whether another try with the same scan could succeed. */
export function canTryAgain({ refusal }: Rejection): boolean {
  return !['too_old', 'scan_used', 'scan_not_yours'].includes(
    refusal?.code ?? ''
  );
}

export function hasNoPhotoTriesLeft({ refusal }: Rejection): boolean {
  return (
    refusal?.code === 'photo_tries_used' ||
    (refusal?.code === 'photo_unconvincing' && refusal.triesLeft === 0)
  );
}
