import type { Translation } from '../translation';

export const sites: Translation<'sites'> = {};
