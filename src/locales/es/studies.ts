import type { Translation } from '../translation';

export const studies: Translation<'studies'> = {};
