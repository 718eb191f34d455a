import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Button, ButtonRow, Card, Notice, Row, Text } from '../../../components';
import { useCompanyActions } from '../../../hooks/accounts/useCompany';
import { useAction } from '../../../hooks/useAction';
import { usePhotoPicker } from '../../photos/usePhotoPicker';
import { useCommand } from '../../shared/useCommand';
import { CompanyAvatar } from './CompanyAvatar';

/** A change of logo is saved at once, apart from the form. */
export function CompanyLogoEditor({ company }: { company: Schemas['Company'] }): ReactElement {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const { uploadLogo, deleteLogo } = useCompanyActions();
  const upload = useAction(uploadLogo);
  const openPicker = usePhotoPicker(([file]) => upload.run(file));

  function confirmRemoval(): Promise<boolean> {
    return runCommand({
      confirmation: {
        title: t('accounts.logo.removeTitle'),
        message: t('accounts.logo.removeMessage'),
        confirmLabel: t('common.actions.remove'),
        isDestructive: true,
      },
      execute: deleteLogo,
    });
  }

  return (
    <Card>
      <Row gap="lg">
        <CompanyAvatar company={company} size={72} />
        <Text variant="caption" color="textSecondary">
          {t('accounts.logo.hint')}
        </Text>
      </Row>
      {upload.errorMessage && <Notice tone="alert" message={upload.errorMessage} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t(company.logoId ? 'accounts.logo.replace' : 'accounts.logo.add')}
          isLoading={upload.isPending}
          onPress={() => openPicker(1)}
        />
        {company.logoId && (
          <Button variant="danger" label={t('accounts.logo.remove')} onPress={confirmRemoval} />
        )}
      </ButtonRow>
    </Card>
  );
}
