import type { Translation } from '../translation';

export const alerts: Translation<'alerts'> = {};
