import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

interface AuthSubmission {
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  error: unknown;
}

/** Submits a form while there is no session, and so no query client. */
export function useAuthSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  authenticate: (input: Output) => Promise<void>,
): AuthSubmission {
  const [error, setError] = useState<unknown>();
  const submitForm = form.handleSubmit(async (input) => {
    setError(undefined);
    await authenticate(input).catch(setError);
  });
  return { submitForm, isSubmitting: form.formState.isSubmitting, error };
}
