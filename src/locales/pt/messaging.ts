import type { Translation } from '../translation';

export const messaging: Translation<'messaging'> = {};
