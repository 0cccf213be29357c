import { randomUUID } from 'node:crypto';

import { searchItems } from '@recycling/core/catalogue/search';
import type { ScanGuess, ScanReply } from '@recycling/core/scans/schemas';

import { decodePhoto, encodePhoto } from '../../platform/images';
import type { Services } from '../feature';
import { discardPhoto, savePhoto } from '../media/photos';
import { identifyItem } from '../recognition/identify-item';
import { scans } from './tables';

const MAX_CANDIDATES = 3;

function replyFrom(guesses: ScanGuess[], typed = ''): ScanReply {
  const candidates = guesses
    .filter(
      (guess, at) =>
        guesses.findIndex(({ material }) => material === guess.material) === at
    )
    .slice(0, MAX_CANDIDATES)
    .map((guess) => ({
      ...guess,
      confidence: Math.floor(guess.confidence * 1000) / 1000,
    }));
  const noGuess: ScanGuess = {
    material: 'general',
    itemName: typed,
    itemId: null,
    confidence: 0,
  };
  return { id: randomUUID(), ...(candidates[0] ?? noGuess), candidates };
}

async function keepScan(
  { db, clock }: Services,
  reply: ScanReply,
  owned: { userId: string; photoId: string | null }
): Promise<void> {
  const { id, material, itemName, itemId, confidence } = reply;
  await db.insert(scans).values({
    ...owned,
    id,
    itemName,
    itemId,
    confidence,
    materialCode: material,
    recognisedMaterial: material,
    correctedByUser: false,
    createdAt: clock.now(),
  });
}

export async function scanText(
  services: Services,
  userId: string | null,
  text: string
): Promise<ScanReply> {
  const guesses = searchItems(text).map(({ item, confidence }) => ({
    material: item.material,
    itemName: item.name,
    itemId: item.id,
    confidence,
  }));
  const reply = replyFrom(guesses, text);
  if (userId) await keepScan(services, reply, { userId, photoId: null });
  return reply;
}

export function scanPhoto(
  services: Services,
  userId: string | null,
  upload: Buffer
): Promise<ScanReply> {
  return services.recogniser.inTurn(
    () => decodePhoto(upload),
    async (eye, photo) => {
      const recognising = identifyItem(eye, photo).then(replyFrom);
      if (!userId) return recognising;

      // The photo is stored while the model looks at it.
      const saving = encodePhoto(photo).then((jpeg) =>
        savePhoto(services, userId, jpeg)
      );
      try {
        const [reply, photoId] = await Promise.all([recognising, saving]);
        await keepScan(services, reply, { userId, photoId });
        return reply;
      } catch (error) {
        await Promise.allSettled([
          recognising,
          saving.then((photoId) => discardPhoto(services.db, photoId)),
        ]);
        throw error;
      }
    }
  );
}
