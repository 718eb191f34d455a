import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Action, Notice, Stack } from '../../../components';
import type { StudyPreview } from '../../../hooks/studies/useStudyPreview';

interface PreviewAreaProps {
  preview: StudyPreview;
  /** The results. */
  children: ReactNode;
  /** Leads to a missing or invalid field that is not on screen. */
  fixAction?: Action;
}

/** Shows the results, dimmed while they are being recomputed, or says why there are none. */
export function PreviewArea({ preview, children, fixAction }: PreviewAreaProps): ReactElement {
  const { t } = useTranslation();
  const retryAction = { label: t('common.actions.retry'), onPress: preview.retry };
  if (preview.calculation) {
    return (
      <Stack
        gap="lg"
        aria-busy={preview.isUpdating}
        style={preview.isUpdating && previewStyles.updating}
      >
        {children}
      </Stack>
    );
  }
  if (preview.isIncomplete) {
    return <Notice tone="neutral" message={t('studies.editor.incomplete')} action={fixAction} />;
  }
  if (preview.isOffline) {
    return (
      <Notice
        tone="neutral"
        icon={CloudOff}
        message={t('studies.editor.offline')}
        action={retryAction}
      />
    );
  }
  if (preview.errorMessage) {
    return (
      <Notice
        tone="alert"
        message={preview.errorMessage}
        action={preview.isInvalid ? fixAction : retryAction}
      />
    );
  }
  return <Notice tone="neutral" message={t('studies.editor.computing')} />;
}

export const previewStyles = StyleSheet.create({ updating: { opacity: 0.6 } });
