import type { Translation } from '../translation';

export const installations: Translation<'installations'> = {};
