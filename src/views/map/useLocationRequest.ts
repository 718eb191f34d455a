import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components';
import { useServices } from '../../hooks/useServices';
import type { LocationResult } from '../../services/location';

/** For a button that needs the phone's position. It tells the user why a request failed. */
export function useLocationRequest(): () => Promise<LocationResult> {
  const { t } = useTranslation();
  const { device, location } = useServices();
  const { askConfirmation, showToast } = useOverlays();

  async function offerSettings(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('map.location.refusedTitle'),
      message: t('map.location.refusedMessage'),
      confirmLabel: t('map.location.openSettings'),
    });
    if (isConfirmed) {
      await device.openSettings();
    }
  }

  return async function requestLocation() {
    const result = await location.getCurrentLocation();
    if (result.status === 'refused') {
      void offerSettings();
    } else if (result.status === 'unavailable') {
      showToast(t('map.location.unavailable'), 'alert');
    }
    return result;
  };
}
