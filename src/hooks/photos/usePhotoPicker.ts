import type { PhotoUpload } from '@soleira/domain';
import { useState } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import type { PhotoSource } from '../../gateways/photos';
import { createPhotoUpload } from '../../services/photoService';
import { useAction } from '../useAction';
import { usePermission } from '../usePermission';

/** `onPick` is not called when the user cancels or refuses the camera. */
export function usePhotoPicker(onPick: (photo: PhotoUpload) => Promise<void>) {
  const { photos } = useRuntime().gateways;
  const camera = usePermission('camera');
  const [wasCameraRefused, setWasCameraRefused] = useState(false);

  const picking = useAction(async (source: PhotoSource) => {
    const isRefused = source === 'camera' && (await camera.requestPermission()) !== 'granted';
    setWasCameraRefused(isRefused);
    if (isRefused) return;

    const image = await photos.pickImage(source);
    if (image) await onPick(await createPhotoUpload(photos, image));
  });

  return {
    picking,
    needsCameraPermission: wasCameraRefused && camera.status !== 'granted',
    openSettings: camera.openSettings,
  };
}
