import type { MoneyAnswer, PostedDocument } from '@retail/core/domain';
import type { CorrectionInput, CorrectionPreview } from '@retail/core/services/corrections';
import type { Approval } from '@retail/core/services/framework';
import { createStore } from 'zustand';

/** A correction that waits for the user's approval. It holds functions, so it cannot be a route parameter. */
export interface PendingCorrection {
  input: CorrectionInput;
  /** The confirmations that the previews needed. */
  approvals: readonly Approval[];
  previews: Record<MoneyAnswer, CorrectionPreview>;
  /** `replacement` is null if the user went back to the form. Only the first call counts. */
  finish: (replacement: PostedDocument | null) => void;
}

export const pendingCorrectionStore = createStore<PendingCorrection | null>(() => null);
