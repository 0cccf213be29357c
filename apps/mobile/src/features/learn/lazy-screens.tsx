import { lazy, type ReactElement, Suspense } from 'react';

import { Loading } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';

import type * as Screens from './screens';

/** The three routes share one chunk; imported directly, the lessons and engines would join the web's start-up. */
function routeTo(name: keyof typeof Screens): () => ReactElement {
  const Loaded = lazy(async () => ({
    default: (await import('./screens'))[name],
  }));
  return function Route() {
    return (
      <Suspense
        fallback={
          <Screen back="/">
            <Loading />
          </Screen>
        }
      >
        <Loaded />
      </Suspense>
    );
  };
}

export const LearnRoute = routeTo('LearnScreen');
export const GameRoute = routeTo('GameScreen');
export const MissionRoute = routeTo('MissionScreen');
