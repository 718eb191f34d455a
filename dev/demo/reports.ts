import type { DemoContext } from './context';

export async function seedReports(_context: DemoContext): Promise<void> {}
