export { GameRoute as default } from '@/features/learn/lazy-screens';
