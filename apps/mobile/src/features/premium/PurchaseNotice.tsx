import { Banner } from '../../ui/Banner';
import type { Tone } from '../../ui/tones';
import type { PurchaseOutcome } from './usePurchase';

const NOTICES: Record<PurchaseOutcome, { tone: Tone; message: string } | null> = {
  subscribed: null,
  pending: {
    tone: 'warning',
    message: 'Your purchase is waiting for approval. Premium starts as soon as it goes through.',
  },
  cancelled: { tone: 'neutral', message: 'Cancelled. You haven’t been charged.' },
  failed: { tone: 'danger', message: 'The App Store couldn’t complete the purchase. Please try again.' },
  unconfirmed: {
    tone: 'warning',
    message: 'Your purchase is safe, but we couldn’t confirm it yet. We’ll keep trying.',
  },
  rejected: {
    tone: 'danger',
    message: 'We couldn’t verify that purchase with Apple. Try restoring it later.',
  },
  ownedByOtherAccount: {
    tone: 'danger',
    message: 'This subscription belongs to another account. Sign in to that one to use it.',
  },
  nothingToRestore: { tone: 'neutral', message: 'This Apple Account has no active subscription.' },
  restoreFailed: { tone: 'danger', message: 'We couldn’t reach the App Store. Please try again.' },
};

export function PurchaseNotice({ outcome }: { outcome: PurchaseOutcome | null }) {
  const notice = outcome && NOTICES[outcome];
  return notice && <Banner {...notice} />;
}
