import { type ScanReply, SURE_CONFIDENCE } from '@recycling/core/scans/schemas';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useRecognise } from '@/api/scans/use-scans';
import { isOnline } from '@/lib/network';
import {
  type ItemChoice,
  setCurrentItem,
  type SortedItem,
} from '@/store/current-item';
import { currentSession } from '@/store/session';

import { useCorrection } from './use-correction';

type Step =
  | { name: 'camera' | 'typing' | 'failed' | 'offline' }
  | { name: 'unsure'; item: SortedItem };

type Scan = {
  step: Step;
  /** The photo that the server is looking at. */
  heldPhoto: string | undefined;
  goTo: (name: 'camera' | 'typing') => void;
  recognise: (photoUri: string) => void;
  choose: (choice: ItemChoice) => void;
};

function itemOf({
  id,
  material,
  itemId,
  itemName,
  candidates,
}: ScanReply): SortedItem {
  return {
    scanId: id,
    isStored: currentSession() !== null,
    material,
    itemId,
    itemName,
    candidates,
  };
}

export function useScan(): Scan {
  const [step, setStep] = useState<Step>({ name: 'camera' });
  const { mutate, reset, isPending, variables } = useRecognise();
  const correct = useCorrection();

  const goTo = useCallback(
    (name: 'camera' | 'typing') => {
      // An answer that comes after the user has moved on is dropped.
      reset();
      setStep({ name });
    },
    [reset]
  );
  useFocusEffect(useCallback(() => () => goTo('camera'), [goTo]));

  return {
    step,
    heldPhoto: isPending ? variables : undefined,
    goTo,
    recognise(photoUri) {
      if (!isOnline()) return setStep({ name: 'offline' });
      mutate(photoUri, {
        onError: () => setStep({ name: 'failed' }),
        onSuccess: (reply) => {
          if (reply.confidence < SURE_CONFIDENCE)
            return setStep({ name: 'unsure', item: itemOf(reply) });
          setCurrentItem(itemOf(reply));
          router.navigate('/sort-result');
        },
      });
    },
    choose(choice) {
      if (step.name === 'unsure') correct(step.item, choice);
      else setCurrentItem({ ...choice, scanId: null });
      router.navigate('/sort-result');
    },
  };
}
