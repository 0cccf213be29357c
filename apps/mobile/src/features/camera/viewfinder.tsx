import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { colors } from '@/components/ui/colors';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { haptics } from '@/lib/haptics';
import { type LocalPhoto, shrinkPhoto } from '@/lib/photos/shrink';
import { showRetryToast } from '@/lib/toast';

import type { CameraAccess } from './use-camera-access';

type Props = {
  access: CameraAccess;
  hint: string;
  /** Drawn over the preview, to show how to frame the shot. */
  guide: ReactNode;
  /** The photo being worked on, which covers the preview. */
  heldPhoto?: string;
  /** Gets the address of the shrunk photo. */
  onPhoto: (uri: string) => void;
};

const FIRST_FRAME_WAIT_MS = 100;

/** A browser calls its camera ready a moment before the first frame has come. */
async function takePicture(
  camera: CameraView,
  triesLeft = 30
): Promise<LocalPhoto> {
  try {
    return await camera.takePictureAsync({ shutterSound: false });
  } catch (error) {
    const isEarly =
      (error as { code?: string }).code === 'ERR_CAMERA_NOT_READY';
    if (!isEarly || triesLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, FIRST_FRAME_WAIT_MS));
    return takePicture(camera, triesLeft - 1);
  }
}

export function Viewfinder({
  access,
  hint,
  guide,
  heldPhoto,
  onPhoto,
}: Props): ReactElement {
  const { t } = useTranslation('scan');
  const camera = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const markReady = useCallback(() => setIsReady(true), []);
  // Only one preview may run at a time, and none behind another screen.
  const isLive = useIsFocused() && access.status === 'granted';
  if (!isLive && isReady) setIsReady(false);
  const isBusy = isCapturing || heldPhoto !== undefined;

  async function capture(): Promise<void> {
    if (!camera.current) return;
    haptics.tap();
    setIsCapturing(true);
    try {
      onPhoto(await shrinkPhoto(await takePicture(camera.current)));
    } catch {
      showRetryToast(t('captureFailed'), () => void capture());
    } finally {
      setIsCapturing(false);
    }
  }

  return (
    <View className="flex-1 overflow-hidden rounded-3xl bg-ink">
      {isLive && (
        <CameraView
          ref={camera}
          facing="back"
          style={StyleSheet.absoluteFill}
          onCameraReady={markReady}
          onMountError={access.reportBroken}
        />
      )}
      {heldPhoto && <Photo url={heldPhoto} style={StyleSheet.absoluteFill} />}
      <View className="flex-1 items-center gap-4 p-4">
        <View className="rounded-2xl bg-scrim px-4 py-2">
          <Text variant="label" aria-live="polite" className="text-center">
            {hint}
          </Text>
        </View>
        <View aria-hidden className="w-full flex-1 items-center justify-center">
          {guide}
        </View>
        <Pressable
          role="button"
          aria-label={t('capture')}
          aria-busy={isBusy}
          disabled={!isReady || isBusy}
          onPress={() => void capture()}
          className="h-[76px] w-[76px] rounded-full border-[3px] border-cream bg-scrim p-1 active:opacity-70"
        >
          <View className="flex-1 items-center justify-center rounded-full bg-cream">
            {(isBusy || !isReady) && <ActivityIndicator color={colors.ink} />}
          </View>
        </Pressable>
      </View>
    </View>
  );
}
