import { optionalNumber } from '../fieldSchemas';

export const MAX_NOTE_LENGTH = 2000;
const MAX_READING = 999_999;

export const counterReadingSchema = optionalNumber({ min: 0, max: MAX_READING, isInteger: true });
export const resistanceSchema = optionalNumber({ min: 0, max: MAX_READING });
