import AtSign from 'lucide-react-native/icons/at-sign';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListGroup, ListRow, Screen } from '../../components';
import { useUser } from '../../hooks/useSession';
import type { ScreenProps } from '../navigation/types';
import { DataExportRow } from './DataExportRow';
import { LanguageRow } from './LanguageRow';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();

  return (
    <Screen>
      <ListGroup>
        <ListRow
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          subtitle={user.email}
          subtitleLineCount={1}
          onPress={() => navigation.navigate('Profile')}
        />
        <LanguageRow />
        <ListRow
          icon={Bell}
          title={t('settings.notifications')}
          onPress={() => navigation.navigate('NotificationChannels')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={AtSign}
          title={t('settings.email.title')}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          icon={KeyRound}
          title={t('settings.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={Ban}
          title={t('settings.blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <DataExportRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Info}
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <SignOutRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          isDestructive
          icon={Trash}
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}
