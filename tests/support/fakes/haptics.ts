import type { HapticFeedback, HapticsService } from '../../../src/services/haptics';

export class FakeHapticsService implements HapticsService {
  readonly triggeredFeedback: HapticFeedback[] = [];

  triggerFeedback = (feedback: HapticFeedback) => void this.triggeredFeedback.push(feedback);
}
