import type { Translation } from '../translation';

export const directory: Translation<'directory'> = {};
