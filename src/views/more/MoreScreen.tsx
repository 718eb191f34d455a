import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, CountBadge, ListGroup, ListRow, Screen, TabScreen } from '../../components';
import { usePendingCount } from '../../hooks/sync/useWriteQueue';
import { useUser } from '../../hooks/useSession';
import { joinDetails } from '../../utils/text';
import { listMenuGroups } from './menuEntries';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const pendingCount = usePendingCount();

  return (
    <TabScreen title={t('navigation.tabs.More')}>
      <Screen>
        <ListGroup>
          <ListRow
            leading={<Avatar name={user.displayName} size={48} />}
            title={user.displayName}
            subtitle={joinDetails([t(`common.roles.${user.role}`), user.companyName])}
            onPress={() => navigation.navigate('Profile')}
          />
        </ListGroup>
        {listMenuGroups(user).map((entries) => (
          <ListGroup key={entries[0].route}>
            {entries.map(({ route, icon }) => (
              <ListRow
                key={route}
                icon={icon}
                title={t(`navigation.menu.${route}`)}
                trailing={
                  route === 'Sync' && pendingCount > 0 && <CountBadge count={pendingCount} />
                }
                hasChevron
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </ListGroup>
        ))}
      </Screen>
    </TabScreen>
  );
}
