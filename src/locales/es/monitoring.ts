import type { Translation } from '../translation';

export const monitoring: Translation<'monitoring'> = {};
