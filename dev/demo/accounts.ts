import type { DemoContext } from './context';

export async function seedAccounts(_context: DemoContext): Promise<void> {}
