import { StackActions, useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileClock from 'lucide-react-native/icons/file-clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { type SheetAction, useOverlays } from '../../../components';
import { useReportActions } from '../../../hooks/reports/useReportActions';
import type { Report } from '../../../hooks/reports/useReports';
import { useSavedReports } from '../../../hooks/reports/useSavedReports';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';

/** Returns a function that shows the secondary actions of `report`. */
export function useReportMenu(report: Report, isSaved: boolean): () => void {
  const { id, siteId, previousId, nextId, verificationUrl } = report;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { share } = useServices();
  const { askConfirmation, showActionSheet, showToast } = useOverlays();
  const { deleteDraft } = useReportActions();
  const { saveReport, removeReport } = useSavedReports();
  const { run } = useAction((task: () => Promise<unknown>) => task(), {
    onError: (message) => showToast(message, 'alert'),
  });

  function openReport(reportId: string): void {
    navigation.dispatch(StackActions.push('ReportDetail', { reportId }));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('inspections.deletion.title'),
      message: t('reports.detail.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await run(() => deleteDraft(report)))) {
      navigation.goBack();
    }
  }

  async function keepOnPhone(): Promise<void> {
    if (await run(() => saveReport(report))) {
      showToast(t('reports.detail.saved'));
    }
  }

  function listActions(): SheetAction[] {
    const actions: SheetAction[] = [];
    if (verificationUrl) {
      actions.push(
        isSaved
          ? {
              label: t('reports.detail.unsave'),
              icon: Trash,
              onPress: () => run(() => removeReport(id)),
            }
          : { label: t('reports.detail.save'), icon: Download, onPress: keepOnPhone },
        {
          label: t('reports.detail.shareVerification'),
          icon: ShieldCheck,
          onPress: () => run(() => share.shareText(verificationUrl)),
        },
      );
    }
    if (report.state === 'published' && report.canManage && siteId && !report.supersededAt) {
      actions.push({
        label: t('reports.detail.revise'),
        icon: FilePen,
        onPress: () =>
          nextId
            ? openReport(nextId)
            : navigation.navigate('ReportBuilder', { siteId, reportId: id }),
      });
    }
    if (previousId) {
      actions.push({
        label: t('reports.detail.openPrevious'),
        icon: FileClock,
        onPress: () => openReport(previousId),
      });
    }
    if (report.state === 'draft') {
      actions.push({
        label: t('inspections.deletion.action'),
        icon: Trash,
        isDestructive: true,
        onPress: confirmDeletion,
      });
    }
    return actions;
  }

  return () => showActionSheet({ title: t('reports.detail.title'), actions: listActions() });
}
