export { MissionRoute as default } from '@/features/learn/lazy-screens';
