import { readInvoice } from '@retail/core/services/invoiceReading';
import { useRef, useState } from 'react';
import { useCommand } from '../../../hooks/useCommand';
import { usePlatform } from '../../../hooks/usePlatform';
import { usePreferences } from '../../../hooks/usePreferences';
import { useAppNavigation } from '../../../navigation/screenDefinition';

export interface InvoiceUpload {
  isPending: boolean;
  /** 1 while the server reads the pages. */
  uploadedFraction: number;
  /** The failure of the last attempt, or null. */
  error: unknown;
  startUpload: () => void;
  cancelUpload: () => void;
  clearError: () => void;
}

/** The upload continues after unmounting. `UnfinishedReviews` then lists its result. */
export function useInvoiceUpload(): InvoiceUpload {
  const server = usePlatform();
  const { language } = usePreferences();
  const navigation = useAppNavigation();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const [error, setError] = useState<unknown>(null);
  const abortController = useRef<AbortController>(null);

  const { runCommand, isPending } = useCommand(
    (session) => {
      abortController.current = new AbortController();
      setError(null);
      setUploadedFraction(0);
      const { signal } = abortController.current;
      return readInvoice(session, language, { server, signal, onUploadProgress: setUploadedFraction });
    },
    {
      onSuccess: (reviewId) => navigation.isFocused() && navigation.push('InvoiceReview', { reviewId }),
      onError: (failure) => setError(abortController.current?.signal.aborted ? null : failure),
    },
  );

  return {
    isPending,
    uploadedFraction,
    error,
    startUpload: () => runCommand(undefined),
    cancelUpload: () => abortController.current?.abort(),
    clearError: () => setError(null),
  };
}
