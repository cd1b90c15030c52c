import { CHANGE_FILE_MIME_TYPE, writeChangeFile, type SendRequest } from '@retail/core/sync';
import { useCancellableTask, type CancellableTask } from '../../../hooks/useCancellableTask';
import { useDialogs } from '../../../hooks/useDialogs';
import { usePlatform } from '../../../hooks/usePlatform';
import { useSession } from '../../../hooks/useSession';
import type { SendMethod } from '../../../platform/sendFile';

interface ChangeSender {
  task: CancellableTask;
  sendChanges: (method: SendMethod, request: Omit<SendRequest, 'onProgress'>) => void;
}

/** Ignores the share sheet's result: only the other side's next file shows that this one arrived. */
export function useSendChanges(): ChangeSender {
  const session = useSession();
  const { sharing } = usePlatform();
  const { showError } = useDialogs();
  const task = useCancellableTask();
  return {
    task,
    sendChanges(method, request) {
      task
        .runTask(async (onProgress) => {
          const { path } = await writeChangeFile(session, { ...request, onProgress });
          await sharing[method]({ path, mimeType: CHANGE_FILE_MIME_TYPE });
        })
        .catch(showError);
    },
  };
}
