import '../../global.css';

import { keepAppForOffline } from '@/lib/offline-shell';

export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { RootLayout as default } from '@/features/shell/root-layout';

keepAppForOffline([
  () => import('./(tabs)/_layout'),
  () => import('./(tabs)/index'),
  () => import('./(tabs)/scan'),
  () => import('./sort-result'),
  () => import('./verify'),
  () => import('@/components/ui/pictures/drawn-item'),
]);
