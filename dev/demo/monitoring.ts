import type { DemoContext } from './context';

export async function seedMonitoring(_context: DemoContext): Promise<void> {}
