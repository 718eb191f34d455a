import type { Translation } from '../translation';

export const accounts: Translation<'accounts'> = {};
