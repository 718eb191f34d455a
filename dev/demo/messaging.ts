import type { DemoContext } from './context';
import { seedConversations } from './messaging/conversations';
import { seedDirectory } from './messaging/directory';

export async function seedMessaging(context: DemoContext): Promise<void> {
  await seedConversations(context, await seedDirectory(context));
}
