import type { Translation } from '../translation';

export const subscription: Translation<'subscription'> = {};
