import { BusinessRuleError, InputValidationError, type ErrorCode } from '@retail/core/domain';
import { findStorageErrorCode } from '@retail/core/services/startup';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

export interface ErrorMessage {
  /** The dotted path of the input field that the message belongs to. */
  field?: string;
  message: string;
}

/** Returns the one function that turns any error into text for the user. It yields one message per invalid field. */
export function useErrorMessages(): (error: unknown) => ErrorMessage[] {
  const { t, i18n } = useTranslation(['common', 'errors']);
  return useCallback(
    (error) => {
      if (error instanceof BusinessRuleError) {
        // A copy, because i18next mutates `replace`, and an approval must match the original `parameters`.
        return [{ field: error.field, message: t(`errors:${error.code}`, { replace: { ...error.parameters } }) }];
      }
      if (error instanceof InputValidationError) {
        return error.issues.map(({ field, code }) => ({
          field,
          message: i18n.exists(`errors:${code}`) ? t(`errors:${code as ErrorCode}`) : t('invalidValue'),
        }));
      }
      const storageCode = findStorageErrorCode(error);
      return [{ message: storageCode ? t(`errors:${storageCode}`) : t('unexpectedError') }];
    },
    [t, i18n],
  );
}

/** Like `useErrorMessages`, but returns only the first message. */
export function useErrorMessage(): (error: unknown) => string {
  const getErrorMessages = useErrorMessages();
  return useCallback((error) => getErrorMessages(error)[0]?.message ?? '', [getErrorMessages]);
}
