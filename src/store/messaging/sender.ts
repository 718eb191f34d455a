import { ApiError, hasErrorCode, hasStatus, NetworkError } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { computeRetryDelayMs } from '../../utils/backoff';
import { createSerialTask } from '../serialTask';
import type { UserContext } from '../userContext';
import type { UnsentMessage, UnsentMessages } from './unsentMessages';

type Message = Schemas['Message'];

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !hasStatus(error, 401) && !hasErrorCode(error, 'unavailable');
}

/**
 * Returns the function that sends the unsent messages, one at a time and oldest first. Without a
 * connection it tries again with backoff. The server stores a repeated id once.
 */
export function createMessageSender(
  { api, socket, transfers, onDispose }: UserContext,
  unsentMessages: UnsentMessages,
  onSent: (message: Message) => void,
): () => Promise<void> {
  let isStopped = false;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  onDispose(() => {
    isStopped = true;
    clearTimeout(retryTimer);
  });

  async function uploadPhotos({
    id,
    conversation,
    photos,
    uploadedPhotoIds,
  }: UnsentMessage): Promise<string[]> {
    let photoIds = uploadedPhotoIds;
    for (const file of photos.slice(photoIds.length)) {
      const path = `/conversations/${conversation.id}/photos`;
      const photo = await transfers.upload<Schemas['MessagePhoto']>(path, { file });
      requireUnsent(id);
      photoIds = [...photoIds, photo.id];
      unsentMessages.update(id, { uploadedPhotoIds: photoIds });
    }
    return photoIds;
  }

  /** During a request the user can delete the message, or sign out and leave it to the next session. */
  function requireUnsent(messageId: string): void {
    if (isStopped || !unsentMessages.store.getState().some(({ id }) => id === messageId)) {
      throw new Error(`message ${messageId} is no longer waiting to be sent`);
    }
  }

  async function deliverMessage(message: UnsentMessage): Promise<Message> {
    const body: Schemas['MessageInput'] = {
      id: message.id,
      conversationId: message.conversation.id,
      body: message.body,
      photoIds: await uploadPhotos(message),
      reportId: message.report?.id,
      quoteRequest: message.quoteRequest,
    };
    try {
      return await socket.send<Message>('message:send', body);
    } catch (error) {
      if (error instanceof NetworkError) {
        // Some networks pass HTTP and block WebSockets.
        return api.post('/messages', { body });
      }
      throw error;
    }
  }

  function getNextMessage(): UnsentMessage | undefined {
    return isStopped ? undefined : unsentMessages.store.getState().find(({ refusal }) => !refusal);
  }

  const task = createSerialTask(async () => {
    clearTimeout(retryTimer);
    for (let message = getNextMessage(); message; message = getNextMessage()) {
      try {
        const sentMessage = await deliverMessage(message);
        if (isStopped) {
          return;
        }
        retryCount = 0;
        onSent(sentMessage);
      } catch (error) {
        if (isStopped) {
          return;
        }
        if (!isRefusal(error)) {
          retryTimer = setTimeout(task.run, computeRetryDelayMs(retryCount++));
          return;
        }
        // The server deletes unused uploads after a while, so a later attempt uploads them again.
        unsentMessages.update(message.id, {
          refusal: error.fields.body ?? error.message,
          uploadedPhotoIds: [],
        });
      }
    }
  });
  return task.run;
}
