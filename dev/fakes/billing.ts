import type { ApiClient } from '../../src/api/client';
import { NetworkError } from '../../src/api/errors';
import { type BillingService, createBillingService } from '../../src/services/billing';

export interface FakeBilling {
  createService(api: ApiClient): BillingService;
  cancelNextPurchase(): void;
  failNextPurchase(): void;
}

/** Any other purchase reaches the development server, which applies it at once. */
export function createFakeBilling(): FakeBilling {
  let nextOutcome: 'cancellation' | 'failure' | undefined;

  function createService(api: ApiClient): BillingService {
    const billing = createBillingService(api);
    return {
      ...billing,
      async purchase(planId) {
        const outcome = nextOutcome;
        nextOutcome = undefined;
        if (outcome === 'failure') {
          throw new NetworkError(`simulated failure of the purchase of ${planId}`);
        }
        return outcome === 'cancellation' ? 'cancelled' : billing.purchase(planId);
      },
    };
  }

  return {
    createService,
    cancelNextPurchase() {
      nextOutcome = 'cancellation';
    },
    failNextPurchase() {
      nextOutcome = 'failure';
    },
  };
}
