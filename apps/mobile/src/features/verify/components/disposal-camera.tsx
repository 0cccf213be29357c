import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { CameraNeeded } from '@/features/camera/camera-needed';
import { useCameraAccess } from '@/features/camera/use-camera-access';
import { Viewfinder } from '@/features/camera/viewfinder';

import { DisposalGuide } from './disposal-guide';

type Props = { onPhoto: (uri: string) => Promise<void>; onClose: () => void };

export function DisposalCamera({ onPhoto, onClose }: Props): ReactElement {
  const { t } = useTranslation(['verify', 'scan']);
  const access = useCameraAccess();
  const [heldPhoto, setHeldPhoto] = useState<string>();
  const submit = (uri: string): void => {
    setHeldPhoto(uri);
    void onPhoto(uri).then(onClose);
  };
  return (
    <Screen back={onClose} title={t('photo.cameraTitle')} scroll={false}>
      {access.status === 'granted' || access.status === 'checking' ? (
        <View className="flex-1 pb-4">
          <Viewfinder
            access={access}
            hint={t(heldPhoto ? 'photo.judging' : 'photo.aim')}
            guide={<DisposalGuide />}
            heldPhoto={heldPhoto}
            onPhoto={submit}
          />
        </View>
      ) : (
        <CameraNeeded access={access} why={t('scan:camera.whyForProof')} />
      )}
    </Screen>
  );
}
