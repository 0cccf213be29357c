import type { LabelledPhoto } from './labelled-photos';

/** Sources that shaped the shipped classifier. Every other source is held out. */
const TUNING_SOURCES = [
  'trashnet',
  'drinking-waste',
  'clothing',
  'amsterdam',
  'grocery',
  'tidy',
  // These two only guided the choice of prompts and settings: their licences rule out training.
  'ewaste-images',
  'houses',
];

export function isHeldOut({ source }: LabelledPhoto): boolean {
  return !TUNING_SOURCES.includes(source);
}
