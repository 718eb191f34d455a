import type { Translation } from '../translation';

export const risk: Translation<'risk'> = {};
