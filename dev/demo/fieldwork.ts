import type { DemoContext } from './context';

export async function seedFieldwork(_context: DemoContext): Promise<void> {}
