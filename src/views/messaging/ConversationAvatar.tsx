import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { Avatar, IconTile } from '../../components';

const SIZE = 44;

export function ConversationAvatar({
  conversation,
}: {
  conversation: Schemas['Conversation'];
}): ReactElement {
  return conversation.kind === 'site' ? (
    <IconTile icon={Building} size={SIZE} />
  ) : (
    <Avatar name={conversation.title} size={SIZE} />
  );
}
