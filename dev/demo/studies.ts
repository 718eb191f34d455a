import type { DemoContext } from './context';

export async function seedStudies(_context: DemoContext): Promise<void> {}
