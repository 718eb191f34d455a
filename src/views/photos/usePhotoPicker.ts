import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { type SheetAction, useOverlays } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { LocalFile } from '../../services/files';
import type { PhotoResult } from '../../services/photos';

/**
 * Returns a function that offers the camera and the library, and explains a refusal or a failure.
 * `onPicked` receives resized files in durable storage, which it must delete after use.
 */
export function usePhotoPicker(
  onPicked: (files: LocalFile[]) => void,
): (maxCount: number, extraActions?: readonly SheetAction[]) => void {
  const { t } = useTranslation();
  const { photos, device } = useServices();
  const { showActionSheet, showToast, askConfirmation } = useOverlays();

  const handleResult = useStableCallback(async (result: PhotoResult) => {
    if (result.status === 'picked') {
      onPicked(result.files);
    } else if (result.status === 'unavailable') {
      showToast(t('photos.noCamera'), 'alert');
    } else if (result.status === 'refused') {
      const shouldOpenSettings = await askConfirmation({
        title: t('photos.refusedTitle'),
        message: t('photos.refusedMessage'),
        confirmLabel: t('photos.openSettings'),
      });
      if (shouldOpenSettings) {
        await device.openSettings();
      }
    }
  });

  function awaitResult(request: Promise<PhotoResult>): Promise<void> {
    return request.then(handleResult).catch(() => showToast(t('photos.failed'), 'alert'));
  }

  return (maxCount, extraActions = []) =>
    showActionSheet({
      title: t('photos.add'),
      actions: [
        { label: t('photos.take'), icon: Camera, onPress: () => awaitResult(photos.takePhoto()) },
        {
          label: t('photos.choose'),
          icon: Images,
          onPress: () => awaitResult(photos.pickPhotos(maxCount)),
        },
        ...extraActions,
      ],
    });
}
