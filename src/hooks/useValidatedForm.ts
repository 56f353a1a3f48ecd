import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type {
  DefaultValues,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { describeIssue } from '../localization/describeIssue';
import { reportInvalidSubmit } from '../utils/invalidSubmits';
import { hideToast, showErrorToast } from '../utils/toasts';
import { useTask } from './useTask';
import type { Task } from './useTask';

interface ValidatedFormOptions<Input, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<Input>;
  onSubmit: (values: Output) => Promise<unknown>;
}

interface ValidatedForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  submit: Task<[]>;
}

/** A form checked by a zod schema, with errors in the nurse's language. It keeps its input after any failure. */
export function useValidatedForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: ValidatedFormOptions<Input, Output>): ValidatedForm<Input, Output> {
  const { t, i18n } = useTranslation();
  const form = useForm<Input, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Input>,
    mode: 'onTouched',
    resolver: zodResolver(schema, {
      error: issue => describeIssue(i18n, issue),
    }),
  });
  const submit = useTask(async () => {
    // The previous attempt's error must not outlast a successful one.
    hideToast();
    let isInvalid = false;
    await form.handleSubmit(onSubmit, () => {
      isInvalid = true;
    })();
    // The form publishes its errors only after the callback above returns.
    if (isInvalid) {
      showErrorToast(t('validation.formHasErrors'));
      reportInvalidSubmit();
    }
  });
  return { form, submit };
}
