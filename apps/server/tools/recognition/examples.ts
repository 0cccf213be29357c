import {
  classifyWith,
  type Phrase,
} from '../../src/features/recognition/classifier';
import type { ImageEncoder } from '../../src/features/recognition/model/encoder';
import { viewOf } from '../../src/features/recognition/views';
import { loadPhoto } from './disposal-cases';
import type { Example } from './fit';
import type { LabelledPhoto } from './labelled-photos';
import { withProgress } from './progress';

/** The photos of single items, embedded and scored by the phrases alone. */
export async function itemExamples(
  photos: LabelledPhoto[],
  phrases: Phrase[],
  encode: ImageEncoder
): Promise<Example[]> {
  const classify = classifyWith({ phrases, head: [] });
  const examples: Example[] = [];
  for (const photo of withProgress('Items', photos)) {
    if (photo.kind !== 'item') continue;
    const [embedding] = await encode(await viewOf(await loadPhoto(photo)));
    if (embedding)
      examples.push({
        material: photo.material,
        embedding,
        logits: classify(embedding).logits,
      });
  }
  return examples;
}
