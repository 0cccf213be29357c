import type { LocationFix } from '@recycling/core/geo/presence';

type Permission = 'granted' | 'denied' | 'undetermined';
type ConnectionListener = (state: { isConnected: boolean }) => void;

const asNew = () => ({
  isConnected: true,
  locationPermission: 'granted' as Permission,
  /** Null when the phone cannot get a fix. */
  fix: null as LocationFix | null,
  cameraPermission: 'granted' as Permission,
  /** The path of the JPEG that the camera and the photo library give. */
  photo: null as string | null,
});

export const connectionListeners = new Set<ConnectionListener>();

/** What the faked edge of the phone reports. Tests set its fields; it is reset between them. */
export const device = {
  ...asNew(),
  setConnected(isConnected: boolean): void {
    device.isConnected = isConnected;
    connectionListeners.forEach((listener) => listener({ isConnected }));
  },
  reset(): void {
    Object.assign(device, asNew());
    device.setConnected(true);
  },
};
