import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas, Site } from '../../../api/types';
import { Avatar, ListRow, type SheetAction, Text, useOverlays } from '../../../components';
import { useSiteSharing } from '../../../hooks/accounts/useSiteSharing';
import { useUser } from '../../../hooks/useSession';
import { joinDetails } from '../../../utils/text';
import { useCommand } from '../../shared/useCommand';

interface SiteMemberRowProps {
  site: Site;
  member: Schemas['SiteMember'];
}

export function SiteMemberRow({ site, member }: SiteMemberRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showActionSheet } = useOverlays();
  const runCommand = useCommand();
  const { removeMember } = useSiteSharing(site);
  const { userId, displayName: name, role, isCompanyMember } = member;
  const isSelf = userId === useUser().id;
  const removalKey = isSelf ? 'accounts.team.leave' : 'accounts.team.remove';

  async function confirmRemoval(): Promise<void> {
    const isRemoved = await runCommand({
      confirmation: {
        title: t(`${removalKey}.title`, { name, site: site.name }),
        message: t(`${removalKey}.message`),
        confirmLabel: t(`${removalKey}.confirm`),
        isDestructive: true,
      },
      execute: () => removeMember(userId),
    });
    if (isRemoved && isSelf) {
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    }
  }

  const actions: SheetAction[] = [];
  if (!isSelf) {
    const onPress = (): void => navigation.navigate('DirectConversation', { userId });
    actions.push({ label: t('accounts.sendMessage'), icon: MessageCircle, onPress });
  }
  if ((role === 'professional' || role === 'viewer') && (isSelf || site.permissions.canManage)) {
    const label = t(`${removalKey}.action`);
    actions.push({ label, icon: UserMinus, isDestructive: true, onPress: confirmRemoval });
  }

  const roleKey = role === 'professional' && isCompanyMember ? 'technician' : role;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={isSelf ? t('accounts.ownName', { name }) : name}
      subtitle={joinDetails([
        roleKey !== 'customer' && t(`accounts.team.roles.${roleKey}`),
        !isCompanyMember && member.companyName,
      ])}
      onPress={actions.length > 0 ? () => showActionSheet({ title: name, actions }) : undefined}
    >
      {member.email && !isSelf && !isCompanyMember ? (
        <Text variant="caption" color="textSecondary">
          {member.email}
        </Text>
      ) : null}
    </ListRow>
  );
}
