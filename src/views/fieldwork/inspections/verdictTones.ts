import type { Schemas } from '../../../api/types';
import type { Tone } from '../../../components';

export const VERDICT_TONES: Record<Schemas['ItemVerdict'], Tone> = {
  ok: 'ok',
  warn: 'due',
  fail: 'alert',
  not_checked: 'primary',
};
