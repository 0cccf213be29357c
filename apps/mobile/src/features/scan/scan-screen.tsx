import { useIsFocused } from 'expo-router';
import CameraIcon from 'lucide-react-native/icons/camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { CameraNeeded } from '@/features/camera/camera-needed';
import { useCameraAccess } from '@/features/camera/use-camera-access';
import { Viewfinder } from '@/features/camera/viewfinder';

import { ItemFinder } from './components/item-finder';
import { ItemGuide } from './components/item-guide';
import { useScan } from './use-scan';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation('scan');
  const access = useCameraAccess();
  const { step, heldPhoto, goTo, recognise, choose } = useScan();
  const isFocused = useIsFocused();
  const hasCamera = access.status === 'granted' || access.status === 'checking';
  const header = { title: t('title'), subtitle: t('subtitle') };

  if (hasCamera && step.name === 'camera') {
    return (
      <Screen {...header} scroll={false}>
        <Viewfinder
          access={access}
          hint={heldPhoto ? t('recognising') : t('aim')}
          guide={<ItemGuide isWorking={heldPhoto !== undefined} />}
          heldPhoto={heldPhoto}
          onPhoto={recognise}
        />
        <Button
          label={t('typeInstead')}
          icon={Keyboard}
          variant="secondary"
          className="mb-8"
          onPress={() => goTo('typing')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...header}
      right={
        hasCamera && (
          <Button
            label={t('useCamera')}
            icon={CameraIcon}
            variant="secondary"
            size="small"
            onPress={() => goTo('camera')}
          />
        )
      }
    >
      {!hasCamera && <CameraNeeded access={access} why={t('camera.why')} />}
      {step.name !== 'camera' && step.name !== 'typing' && (
        <Notice
          title={t(`fallback.${step.name}.title`)}
          body={t(`fallback.${step.name}.body`)}
        />
      )}
      {/* Keyed, so that each visit starts with an empty field. */}
      <ItemFinder
        key={String(isFocused)}
        likeliest={step.name === 'unsure' ? step.item.candidates : undefined}
        autoFocus={isFocused && step.name === 'typing'}
        onChoose={choose}
      />
    </Screen>
  );
}
