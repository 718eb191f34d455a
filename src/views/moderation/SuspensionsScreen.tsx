import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import {
  Avatar,
  Button,
  EmptyState,
  ListRow,
  QueryList,
  Screen,
  useFormat,
} from '../../components';
import { useModerationActions, useSuspensions } from '../../hooks/moderation/useModeration';
import { useCommand } from '../shared/useCommand';

export function SuspensionsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const runCommand = useCommand();
  const { liftSuspension } = useModerationActions();
  const query = useSuspensions();

  function confirmLifting({ id, displayName }: Schemas['Suspension']): Promise<boolean> {
    return runCommand({
      confirmation: {
        title: t('messaging.moderation.lift'),
        message: t('messaging.moderation.liftMessage', { name: displayName }),
        confirmLabel: t('common.actions.confirm'),
      },
      execute: () => liftSuspension(id).then(query.refresh),
    });
  }

  return (
    <Screen isScrollable={false}>
      <QueryList
        query={query}
        getKey={({ id }) => id}
        renderItem={(suspension) => (
          <ListRow
            leading={<Avatar name={suspension.displayName} />}
            title={suspension.displayName}
            subtitle={formatDate(suspension.createdAt)}
            detail={suspension.reason}
          >
            <Button
              variant="text"
              label={t('messaging.moderation.lift')}
              onPress={() => confirmLifting(suspension)}
            />
          </ListRow>
        )}
        empty={
          <EmptyState
            icon={Ban}
            title={t('messaging.moderation.noSuspensionsTitle')}
            message={t('messaging.moderation.noSuspensionsMessage')}
          />
        }
      />
    </Screen>
  );
}
