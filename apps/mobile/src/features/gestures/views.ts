// Everything that needs Reanimated or Gesture Handler, loaded only through `import()`. On the web, a library that two
// chunks import is loaded at start-up, and Home has no use for these 200 kB.
export { DropField } from '@/features/learn/drop/drop-field';
