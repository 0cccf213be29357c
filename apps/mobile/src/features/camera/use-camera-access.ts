import { Camera } from 'expo-camera';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { onReturnToApp } from '@/lib/network';

type Status = 'checking' | 'granted' | 'not_asked' | 'denied' | 'broken';

export type CameraAccess = {
  status: Status;
  ask: () => void;
  reportBroken: () => void;
};

async function statusOf(
  permission: Promise<{ status: string }>
): Promise<Status> {
  try {
    const { status } = await permission;
    if (status === 'undetermined') return 'not_asked';
    return status === 'granted' ? 'granted' : 'denied';
  } catch {
    return 'broken';
  }
}

/** Asks for the camera when the screen first needs it, and looks again on return from the phone's settings. */
export function useCameraAccess(): CameraAccess {
  const [status, setStatus] = useState<Status>('checking');
  const ask = useCallback(
    () => void statusOf(Camera.requestCameraPermissionsAsync()).then(setStatus),
    []
  );

  useFocusEffect(
    useCallback(() => {
      const check = async (): Promise<Status> => {
        const found = await statusOf(Camera.getCameraPermissionsAsync());
        // Some browsers report "not asked" however the user has answered.
        setStatus((known) =>
          found === 'not_asked' && known !== 'checking' ? known : found
        );
        return found;
      };
      void check().then((found) => found === 'not_asked' && ask());
      return onReturnToApp(() => void check());
    }, [ask])
  );

  return {
    status,
    ask,
    reportBroken: useCallback(() => setStatus('broken'), []),
  };
}
