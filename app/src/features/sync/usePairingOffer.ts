import { PAIRING_TIMEOUT_MS, type SyncHost } from '@retail/core/sync';
import { useEffect, useState } from 'react';
import { useSession } from '../../hooks/useSession';

export type OfferState =
  | { step: 'creating' | 'closed' }
  | { step: 'offering'; code: string }
  | { step: 'confirming'; deviceCode: string; confirmationDigits: string; answer: (isAllowed: boolean) => void }
  | { step: 'paired'; deviceCode: string }
  | { step: 'failed'; error: unknown };

/** One pairing code, valid while the component is mounted. Unmounting declines a waiting device. */
export function usePairingOffer(host: SyncHost): OfferState {
  const { userId } = useSession();
  const [state, setState] = useState<OfferState>({ step: 'creating' });

  useEffect(() => {
    let answerPendingDevice: ((isAllowed: boolean) => void) | undefined;
    const creation = host
      .offerPairing({
        ownerId: userId,
        confirmDevice: ({ deviceCode, confirmationDigits }) =>
          new Promise((answer) => {
            answerPendingDevice = answer;
            setState({ step: 'confirming', deviceCode, confirmationDigits, answer });
          }),
        onFinish: (deviceCode) => setState(deviceCode ? { step: 'paired', deviceCode } : { step: 'closed' }),
      })
      .catch((error: unknown) => setState({ step: 'failed', error }));
    void creation.then((offer) => offer && setState({ step: 'offering', code: offer.code }));
    const expiryTimer = setTimeout(
      () => setState((current) => (current.step === 'offering' ? { step: 'closed' } : current)),
      PAIRING_TIMEOUT_MS,
    );
    return () => {
      clearTimeout(expiryTimer);
      answerPendingDevice?.(false);
      void creation.then((offer) => offer?.close());
    };
  }, [host, userId]);

  return state;
}
