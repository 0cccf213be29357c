import { router, useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

const leave = (): void => router.dismissTo('/');

/** Stands in for a screen whose item has been dealt with, should Back or a link lead to it. */
export function LeaveForHome(): ReactElement {
  useFocusEffect(leave);
  return <Screen>{null}</Screen>;
}
