export { LearnRoute as default } from '@/features/learn/lazy-screens';
