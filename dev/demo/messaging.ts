import type { DemoContext } from './context';

export async function seedMessaging(_context: DemoContext): Promise<void> {}
