import type {
  ActionPayload,
  RecyclingAction,
} from '@recycling/core/actions/schemas';
import { checkFix } from '@recycling/core/geo/presence';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sendEntry, watchVerdict } from '@/api/actions/queue-sync';
import { haptics } from '@/lib/haptics';
import { readLocation } from '@/lib/location';
import { keepPhoto } from '@/lib/photos/kept';
import { setCurrentItem, type SortedItem } from '@/store/current-item';
import { saveEntry } from '@/store/queue';
import type { Rejection } from '@/store/refused-actions';

import { hasNoPhotoTriesLeft } from './explain-rejection';

export type Method = ActionPayload['method'];

export type Stage =
  | { name: 'choosing' | 'location_denied' | 'pending' }
  | { name: 'checking'; method: Method }
  | { name: 'refused'; method: Method; rejection: Rejection }
  | { name: 'verified'; action: RecyclingAction };

export type Verification = {
  stage: Stage;
  quantity: number;
  setQuantity: (quantity: number) => void;
  hasPhotoTries: boolean;
  byLocation: () => Promise<void>;
  byPhoto: (photoUri: string) => Promise<void>;
};

type Proof = Pick<
  ActionPayload,
  'method' | 'lat' | 'lng' | 'accuracyM' | 'mocked'
>;

/** Every try goes through the offline queue, under a new `clientId` and the item's one `scanId`. */
export function useVerification(
  item: SortedItem,
  userId: string
): Verification {
  const { t } = useTranslation('verify');
  const [stage, setStage] = useState<Stage>({ name: 'choosing' });
  const [quantity, setQuantity] = useState(item.quantity ?? 1);
  const [hasPhotoTries, setHasPhotoTries] = useState(true);
  const scanId = useRef(item.scanId);
  const screen = useRef({ isOpen: true, stopWatching: () => {} });

  useEffect(() => {
    const visit = screen.current;
    visit.isOpen = true;
    return () => {
      visit.isOpen = false;
      visit.stopWatching();
    };
  }, []);

  function refuse(method: Method, rejection: Rejection): void {
    haptics.warning();
    if (hasNoPhotoTriesLeft(rejection)) setHasPhotoTries(false);
    setStage({ name: 'refused', method, rejection });
  }

  async function submit(proof: Proof, photoUri?: string): Promise<void> {
    const clientId = randomUUID();
    scanId.current ??= randomUUID();
    const tried = { ...item, scanId: scanId.current, quantity };
    const { material: materialCode, itemId, itemName } = item;
    const payload = {
      scanId: tried.scanId,
      itemId,
      itemName,
      materialCode,
      quantity,
      ...proof,
    };
    const photoName = photoUri && `proof-${clientId}.jpg`;
    try {
      if (photoName) await keepPhoto(photoUri, photoName);
      saveEntry(userId, {
        clientId,
        createdAt: new Date().toISOString(),
        payload,
        photoName,
      });
    } catch {
      return refuse(proof.method, {
        refusal: null,
        reason: t('photo.notSaved'),
      });
    }
    // The queue holds the item now; only a refusal hands it back.
    setCurrentItem(null);

    screen.current.stopWatching();
    if (screen.current.isOpen) {
      screen.current.stopWatching = watchVerdict(clientId, (verdict) => {
        if (verdict.status === 'verified') {
          haptics.success();
          setStage({ name: 'verified', action: verdict.action });
        } else {
          setCurrentItem(tried);
          refuse(proof.method, verdict);
        }
      });
    }
    await sendEntry(clientId);
    setStage((reached) =>
      reached.name === 'checking' ? { name: 'pending' } : reached
    );
  }

  return {
    stage,
    quantity,
    setQuantity,
    hasPhotoTries,
    async byLocation() {
      setStage({ name: 'checking', method: 'location' });
      const reading = await readLocation({ ask: true });
      if (!screen.current.isOpen) return;
      if (reading.status === 'denied')
        return setStage({ name: 'location_denied' });
      // A reading that can never count is turned down at once, while the user is still at the bin.
      const fix = reading.status === 'found' ? reading.fix : {};
      const checked = checkFix(fix);
      if ('fault' in checked)
        return refuse('location', { refusal: checked.fault, reason: '' });
      await submit({ method: 'location', ...fix });
    },
    async byPhoto(photoUri) {
      setStage({ name: 'checking', method: 'photo' });
      await submit({ method: 'photo' }, photoUri);
    },
  };
}
