import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Button, IconButton, spacing, Text } from '../../../components';
import type { ThreadResult } from '../../../hooks/messaging/useThread';
import type { ThreadRow } from '../../../utils/messaging/threadRows';
import { SentMessageItem } from './SentMessageItem';
import { DaySeparator, UnreadSeparator } from './Separators';
import { UnsentMessageItem } from './UnsentMessageItem';
import { useMessageMenu } from './useMessageMenu';

/** Within this distance of the latest message, in points, the list follows new messages. */
const FOLLOW_DISTANCE = 160;

interface MessageListProps {
  thread: ThreadResult;
  conversation: Schemas['Conversation'];
  listRef: RefObject<FlatList<ThreadRow> | null>;
}

/** An inverted list: offset 0 is the latest message, which stays in view when the keyboard opens. */
export function MessageList({ thread, conversation, listRef }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  const showMessageMenu = useMessageMenu();

  function renderRow({ item: row }: { item: ThreadRow }): ReactElement {
    return (
      <View style={row.startsGroup ? styles.groupStart : styles.groupItem}>
        {row.startsDay && <DaySeparator time={row.time} />}
        {row.id === thread.firstUnreadId && <UnreadSeparator />}
        {row.message ? (
          <SentMessageItem
            message={row.message}
            conversation={conversation}
            isOwn={row.isOwn}
            startsGroup={row.startsGroup}
            endsGroup={row.endsGroup}
            onShowMenu={showMessageMenu}
          />
        ) : (
          <UnsentMessageItem message={row.unsentMessage} />
        )}
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={thread.rows}
        keyExtractor={(row) => row.id}
        renderItem={renderRow}
        initialNumToRender={20}
        ListFooterComponent={
          thread.hasOlder ? (
            <Button
              variant="secondary"
              label={t('messaging.thread.loadOlder')}
              isLoading={thread.isLoadingOlder}
              onPress={thread.loadOlder}
            />
          ) : (
            <Text variant="caption" color="textSecondary" isCentered style={styles.audience}>
              {t(`messaging.thread.audience.${conversation.kind}`)}
            </Text>
          )
        }
        onEndReached={thread.hasOlder ? thread.loadOlder : undefined}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsScrolledAway(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_DISTANCE,
        }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {isScrolledAway && (
        <View style={styles.jumpButton}>
          <IconButton
            variant="raised"
            icon={ChevronDown}
            label={t('messaging.thread.jumpToLatest')}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  groupStart: { paddingTop: spacing.md },
  groupItem: { paddingTop: spacing.xs },
  audience: { paddingHorizontal: spacing.xl },
  jumpButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
