import { type Ref, useEffect, useImperativeHandle } from 'react';

import { device } from './device';

const permission = () => ({
  status: device.cameraPermission,
  granted: device.cameraPermission === 'granted',
  canAskAgain: device.cameraPermission !== 'denied',
});

export const Camera = {
  getCameraPermissionsAsync: async () => permission(),
  requestCameraPermissionsAsync: async () => permission(),
};

export function CameraView({
  ref,
  onCameraReady,
}: {
  ref: Ref<unknown>;
  onCameraReady: () => void;
}) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({
      uri: device.photo,
      width: 384,
      height: 288,
    }),
  }));
  useEffect(onCameraReady, [onCameraReady]);
  return null;
}
