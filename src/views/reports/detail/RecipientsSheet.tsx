import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AsyncContent,
  Button,
  CheckboxRow,
  ListGroup,
  Notice,
  Sheet,
  Text,
  useOverlays,
} from '../../../components';
import { useReportActions } from '../../../hooks/reports/useReportActions';
import { type Report, useReportRecipients } from '../../../hooks/reports/useReports';
import { useAction } from '../../../hooks/useAction';

interface RecipientsSheetProps {
  report: Report;
  isVisible: boolean;
  onClose: () => void;
}

/** Publishes a draft to the chosen people, or changes the recipients of a published report. */
export function RecipientsSheet({
  report,
  isVisible,
  onClose,
}: RecipientsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const isFocused = useIsFocused();
  const { shareReport } = useReportActions();
  const candidates = useReportRecipients(report);
  const [changesByUserId, setChangesByUserId] = useState<Record<string, boolean>>({});
  const isDraft = report.state === 'draft';
  const selectedIds = (candidates.data ?? [])
    .filter(({ userId, isSelected }) => changesByUserId[userId] ?? isSelected)
    .map(({ userId }) => userId);

  const sharing = useAction(async () => {
    await shareReport(report, selectedIds);
    onClose();
    showToast(t(isDraft ? 'reports.publication.done' : 'reports.recipients.saved'));
  });

  function resetChoices(): void {
    setChangesByUserId({});
    sharing.clearError();
  }

  return (
    <Sheet
      // A plan limit opens Subscription, which the sheet would cover.
      isVisible={isVisible && isFocused}
      title={t(isDraft ? 'reports.publication.title' : 'reports.recipients.title')}
      onClose={onClose}
      onHidden={resetChoices}
      actions={
        <Button
          label={t(isDraft ? 'reports.publication.confirm' : 'common.actions.save')}
          isDisabled={!candidates.data}
          onPress={sharing.run}
        />
      }
    >
      {sharing.errorMessage ? <Notice tone="alert" message={sharing.errorMessage} /> : null}
      {isDraft && <Text>{t('reports.publication.explanation')}</Text>}
      <AsyncContent
        data={candidates.data}
        errorMessage={candidates.errorMessage}
        onRetry={candidates.refresh}
        empty={<Notice message={t('reports.recipients.empty')} />}
      >
        {(people) => (
          <>
            <ListGroup>
              {people.map(({ userId, displayName, siteRole }) => (
                <CheckboxRow
                  key={userId}
                  label={displayName}
                  description={siteRole && t(`reports.recipients.roles.${siteRole}`)}
                  value={selectedIds.includes(userId)}
                  onChange={(isChecked) =>
                    setChangesByUserId({ ...changesByUserId, [userId]: isChecked })
                  }
                />
              ))}
            </ListGroup>
            <Text variant="caption" color="textSecondary">
              {t('reports.recipients.hint')}
            </Text>
          </>
        )}
      </AsyncContent>
    </Sheet>
  );
}
