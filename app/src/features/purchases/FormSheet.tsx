import { useEffect, type ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { showFieldErrors } from '../../components/form/fieldRegistry';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { findErrorLineIndex, findErrorSheet } from './editorState';
import type { PurchaseEditor } from './usePurchaseEditor';

interface FormErrorsProps<Values extends FieldValues> {
  editor: PurchaseEditor;
  form: UseFormReturn<Values>;
}

const LINE_PATH_PREFIX = /^lines\.\d+\./;

/**
 * Shows the open sheet's errors at their fields, and one without a field as a banner. Render it after the fields, whose
 * effects must register them first.
 */
function FormErrors<Values extends FieldValues>({ editor, form }: FormErrorsProps<Values>): ReactElement | null {
  const { errors, sheet, editedLineIndex } = editor;
  const rootMessage = useFormState({ control: form.control }).errors.root?.message;

  useEffect(() => {
    const messages = errors
      .filter((error) => findErrorSheet(error) === sheet && findErrorLineIndex(error) === editedLineIndex)
      .map(({ field, message }) => ({ field: field?.replace(LINE_PATH_PREFIX, ''), message }));
    const [firstMessage] = messages;
    if (!firstMessage) return form.clearErrors('root');
    form.clearErrors();
    if (!showFieldErrors(form, messages)) form.setError('root', { message: firstMessage.message });
  }, [errors, sheet, editedLineIndex, form]);

  return rootMessage ? <Banner tone="error" message={rootMessage} /> : null;
}

/** A sheet that edits a part of the draft. `footer` defaults to a button that closes it. */
export function FormSheet<Values extends FieldValues>({
  editor,
  form,
  footer,
  ...sheetProps
}: FormErrorsProps<Values> & Omit<SheetProps, 'onDismiss'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      onDismiss={editor.closeSheet}
      footer={
        <>
          <Divider />
          <FormErrors editor={editor} form={form} />
          {footer ?? <Button label={t('done')} onPress={editor.closeSheet} />}
        </>
      }
    />
  );
}
