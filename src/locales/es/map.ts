import type { Translation } from '../translation';

export const map: Translation<'map'> = {};
