import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  EmptyState,
  ListRow,
  QueryList,
  Screen,
  useFormat,
} from '../../components';
import { useBlockedUsers } from '../../hooks/messaging/useMembers';
import { useBlockPrompts } from './useBlockPrompts';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { unblockPerson } = useBlockPrompts();
  return (
    <Screen isScrollable={false}>
      <QueryList
        query={useBlockedUsers()}
        getKey={({ id }) => id}
        renderItem={(person) => (
          <ListRow
            leading={<Avatar name={person.displayName} />}
            title={person.displayName}
            subtitle={formatDate(person.blockedAt)}
            trailing={
              <Button
                variant="text"
                label={t('messaging.block.unblock')}
                accessibilityLabel={t('messaging.block.unblockName', { name: person.displayName })}
                onPress={() => unblockPerson(person)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon={Ban}
            title={t('messaging.block.emptyTitle')}
            message={t('messaging.block.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
