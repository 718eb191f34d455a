import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { Avatar, IconTile } from '../../components';
import { useListingLogo } from '../../hooks/directory/useListingLogo';

const SIZE = 44;

export function ConversationAvatar({
  conversation,
}: {
  conversation: Schemas['Conversation'];
}): ReactElement {
  const logo = useListingLogo(conversation.logoListingId);
  return conversation.kind === 'site' ? (
    <IconTile icon={Building} size={SIZE} />
  ) : (
    <Avatar source={logo.source} name={conversation.title} size={SIZE} />
  );
}
