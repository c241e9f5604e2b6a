import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../contexts/FeedbackContext';
import { FormSubmitContext } from '../../contexts/FormSubmitContext';
import { useSession } from '../../contexts/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { Button } from '../basics/Button';
import { ButtonGroup } from '../layouts/ButtonGroup';
import { Screen, type ScreenProps } from '../layouts/Screen';
import { ErrorNotice } from '../states/ErrorNotice';
import { Notice } from '../states/Notice';
import { FormContent } from './FormContent';

interface FormScreenProps<Values extends FieldValues, Output, Result> extends Pick<
  ScreenProps,
  'title' | 'hero' | 'menuItems' | 'isNarrow'
> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Resolving to null keeps the form open, as when the user cancels a confirmation. */
  onSubmit: (values: Output) => Promise<Result | null>;
  /** Defaults to going back. */
  onSaved?: (result: Result) => void;
  submitLabel?: string;
  successMessage?: string;
  /** True for a write that the server accepts while the plan has lapsed. */
  isAllowedWhenLapsed?: boolean;
  /** Stays above the submit button, such as a running total. */
  summary?: ReactNode;
  children: ReactNode;
}

/** A screen that is one form. It validates, saves, keeps what was typed after a failure, and asks before discarding it. */
export function FormScreen<Values extends FieldValues, Output, Result>(
  props: FormScreenProps<Values, Output, Result>,
): ReactElement {
  const { form, onSubmit, onSaved, submitLabel, successMessage, isAllowedWhenLapsed, summary, children, ...screen } =
    props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const isDesktop = useIsDesktop();
  const { isReadOnly } = useSession();
  const { showSnackbar } = useFeedback();
  const { isDirty, errors } = useFormState({ control: form.control });
  const submission = useMutation({ mutationFn: (values: Output) => onSubmit(values) });
  const isSaved = submission.isSuccess && submission.data !== null;
  useDiscardGuard(isDirty && !isSaved);

  const finishSubmission = useEffectEvent(() => {
    if (!submission.isSuccess || submission.data === null) return;
    if (successMessage) showSnackbar(successMessage);
    if (onSaved) onSaved(submission.data);
    else navigation.goBack();
    void queryClient.invalidateQueries();
  });
  // Leaving happens in an effect, after the render that lifts the discard guard.
  useEffect(() => finishSubmission(), [isSaved]);

  const isDisabled = isReadOnly && !isAllowedWhenLapsed;
  const submitForm = form.handleSubmit((values) => submission.mutate(values));
  // On a phone, the return key only dismisses the keyboard.
  const submitsOnEnter = isDesktop && !isDisabled && !submission.isPending;

  const footer = (
    <>
      {summary}
      {Object.keys(errors).length > 0 ? (
        <Notice tone="error" message={t('forms.checkFields')} />
      ) : (
        <ErrorNotice error={submission.error} />
      )}
      <ButtonGroup>
        <Button
          label={submitLabel ?? t('common.save')}
          isLoading={submission.isPending}
          disabled={isDisabled}
          onPress={submitForm}
        />
      </ButtonGroup>
    </>
  );
  return (
    <Screen isNarrow {...screen}>
      <FormSubmitContext value={submitsOnEnter ? submitForm : undefined}>
        <FormContent footer={footer}>{children}</FormContent>
      </FormSubmitContext>
    </Screen>
  );
}
