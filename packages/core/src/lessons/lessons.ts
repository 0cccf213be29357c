import basics from './chapters/basics.json';
import beyondTheBin from './chapters/beyond-the-bin.json';
import bottlesAndCans from './chapters/bottles-and-cans.json';
import handleWithCare from './chapters/handle-with-care.json';
import paperAndGlass from './chapters/paper-and-glass.json';
import { type Chapter, chapterSchema, type Lesson } from './schema';

/** In the order of the path. */
export const CHAPTERS: readonly Chapter[] = [
  basics,
  bottlesAndCans,
  paperAndGlass,
  handleWithCare,
  beyondTheBin,
].map((chapter) => chapterSchema.parse(chapter));

export const LESSONS: readonly Lesson[] = CHAPTERS.flatMap(
  ({ lessons }) => lessons
);

export function lessonById(id: string): Lesson | undefined {
  return LESSONS.find((lesson) => lesson.id === id);
}

export function lessonAbout(material: string): Lesson | undefined {
  return LESSONS.find((lesson) => lesson.material === material);
}
