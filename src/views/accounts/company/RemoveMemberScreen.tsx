import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, RadioGroup, Section, Text, useOverlays } from '../../../components';
import { useCompanyMemberActions } from '../../../hooks/accounts/useCompanyMembers';
import { useAction } from '../../../hooks/useAction';
import type { ScreenProps } from '../../navigation/types';
import { FormScreen } from '../../shared/FormScreen';
import { CompanyMemberLoader } from './CompanyMemberLoader';

const NO_SUCCESSOR = '';

export function RemoveMemberScreen({
  route,
  navigation,
}: ScreenProps<'RemoveMember'>): ReactElement {
  const { memberId } = route.params;
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { removeMember } = useCompanyMemberActions();
  const [successorId, setSuccessorId] = useState(NO_SUCCESSOR);
  const submission = useAction(async (name: string) => {
    await removeMember(memberId, successorId === NO_SUCCESSOR ? undefined : successorId);
    showToast(t('accounts.removal.done', { name }));
    navigation.popTo('Company');
  });

  return (
    <CompanyMemberLoader memberId={memberId}>
      {({ displayName: name }, colleagues) => (
        <FormScreen
          isDestructive
          submission={submission}
          submitLabel={t('accounts.removal.submit', { name })}
          onSubmit={() => submission.run(name)}
        >
          <Text>{t('accounts.removal.explanation', { name })}</Text>
          <Notice tone="due" message={t('accounts.removal.unsentWork')} />
          <Section title={t('accounts.removal.successor')}>
            <RadioGroup
              label={t('accounts.removal.successor')}
              value={successorId}
              onChange={setSuccessorId}
              options={[
                {
                  value: NO_SUCCESSOR,
                  label: t('accounts.removal.nobody'),
                  description: t('accounts.removal.nobodyDescription'),
                },
                ...colleagues.map(({ id, displayName }) => ({ value: id, label: displayName })),
              ]}
            />
          </Section>
        </FormScreen>
      )}
    </CompanyMemberLoader>
  );
}
