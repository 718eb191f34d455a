import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../../components';
import { RequestProgress, type RequestProgressProps } from './RequestProgress';

/** Keeps the screen open, because nothing else would report a failed import. */
export function ImportingStep(props: RequestProgressProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  usePreventRemove(true, () => showToast(t('transfer.progress.wait'), 'alert'));
  return <RequestProgress {...props} />;
}
