import type { Session } from '@retail/core/services/framework';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDialogs } from '../../hooks/useDialogs';
import { useSession } from '../../hooks/useSession';
import { PrintJobStore, type PrintJob, type PrintJobState } from './PrintJobStore';
import { usePrintContext } from './usePrintContext';

const storeBySession = new WeakMap<Session, PrintJobStore>();

export function usePrintJobStore(): PrintJobStore {
  const session = useSession();
  const store = storeBySession.get(session) ?? new PrintJobStore();
  storeBySession.set(session, store);
  return store;
}

export function usePrintJobState(): PrintJobState {
  return useStore(usePrintJobStore().state);
}

/** Returns the function that starts a job in the background. */
export function useStartPrintJob(): (job: PrintJob) => void {
  const { t } = useTranslation('printing');
  const { showToast } = useDialogs();
  const store = usePrintJobStore();
  const context = usePrintContext();
  return (job) => void store.runJob(job, context).then((isSent) => isSent && showToast(t('sent')));
}
