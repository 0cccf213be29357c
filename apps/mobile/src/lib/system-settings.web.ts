import { t } from 'i18next';

import { showToast } from './toast';

/** A page cannot open the browser's settings, so it says where they are. */
export function openSystemSettings(): void {
  showToast(t('browserSettings'));
}
