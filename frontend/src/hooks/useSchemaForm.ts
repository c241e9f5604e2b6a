import { formatMoney, formatNumber } from '@finish-tally/core/formatting';
import type { TFunction } from 'i18next';
import {
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

type LimitIssue = z.core.$ZodIssueTooSmall | z.core.$ZodIssueTooBig;

function isMoneyField(issue: z.core.$ZodIssue): boolean {
  return String(issue.path.at(-1)).endsWith('Cents');
}

function getLimitMessage(issue: LimitIssue, t: TFunction): string {
  const isTooSmall = issue.code === 'too_small';
  const count = Number(isTooSmall ? issue.minimum : issue.maximum);
  if (issue.origin === 'string') return t(isTooSmall ? 'validation.tooShort' : 'validation.tooLong', { count });
  if (issue.origin === 'array') return isTooSmall ? t('validation.chooseOne') : t('validation.tooMany', { count });

  const limit = isMoneyField(issue) ? formatMoney(count) : formatNumber(count);
  if (!isTooSmall) return t('validation.atMost', { limit });
  return t(issue.inclusive ? 'validation.atLeast' : 'validation.moreThan', { limit });
}

/** Returns the localized message of a zod issue. A number field holds NaN while its text is not a number. */
function getIssueMessage(issue: z.core.$ZodIssue, t: TFunction): string {
  const ruleCode: unknown = issue.code === 'custom' && issue.params?.code;
  if (typeof ruleCode === 'string') return t(`errors.${ruleCode}`, { defaultValue: t('validation.invalid') });
  if ((issue.input ?? '') === '') return t('validation.required');
  if (Number.isNaN(issue.input)) return t(isMoneyField(issue) ? 'validation.money' : 'validation.number');
  if (issue.code === 'too_small' || issue.code === 'too_big') return getLimitMessage(issue, t);
  return t(issue.code === 'invalid_format' && issue.format === 'email' ? 'validation.email' : 'validation.invalid');
}

function useSchemaResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  const { t } = useTranslation();
  return (values) => {
    const result = schema.safeParse(values, { reportInput: true });
    if (result.success) return { values: result.data, errors: {} };

    const errors: FieldErrors<Input> = {};
    // In reverse, so that each field ends with its first issue.
    for (const issue of [...result.error.issues].reverse()) {
      set(errors, issue.path.join('.'), { type: issue.code, message: getIssueMessage(issue, t) });
    }
    return { values: {}, errors };
  };
}

/** A form that validates with the schema that the server also uses. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ resolver: useSchemaResolver(schema), defaultValues });
}

/** A form for a stored entity. Untouched fields follow `storedValues`, so saving never writes back a stale cached value. */
export function useEditForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  storedValues: NoInfer<Input>,
): UseFormReturn<Input, unknown, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: useSchemaResolver(schema),
    values: storedValues,
    resetOptions: { keepDirtyValues: true, keepDirty: true, keepErrors: true, keepIsSubmitted: true },
  });
  // react-hook-form tracks dirty fields only once they have been read.
  void form.formState.dirtyFields;
  return form;
}
