import { showMessage } from 'react-native-flash-message';

export type Toast = { message: string; retry?: () => void };

export function showToast(message: string): void {
  showMessage({ message, duration: 4000 });
}

export function showRetryToast(message: string, retry: () => void): void {
  const toast: Toast = { message, retry };
  showMessage({ ...toast, duration: 8000 });
}
