import type { Translation } from '../translation';

export const transfer: Translation<'transfer'> = {};
