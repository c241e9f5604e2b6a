import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useFeedback, type Confirmation } from '../contexts/FeedbackContext';
import { useErrorMessage } from './useErrorMessage';

interface ActionOptions<Result> {
  confirmation?: Confirmation;
  successMessage?: string;
  onSuccess?: (result: Result) => void;
}

export interface Action<Input = void> {
  run: (input: Input) => void;
  isPending: boolean;
}

/**
 * What a button does outside a form: ask first if needed, run, refetch the open screens and report the outcome.
 * `run` uses the arguments of the render that was pressed, so a refetch cannot change what the user is confirming.
 */
export function useAction<Result, Input = void>(
  perform: (input: Input) => Promise<Result>,
  { confirmation, successMessage, onSuccess }: ActionOptions<Result> = {},
): Action<Input> {
  const queryClient = useQueryClient();
  const { showSnackbar, requestConfirmation } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const [isPending, setIsPending] = useState(false);

  async function confirmAndRun(input: Input): Promise<void> {
    if (confirmation && !(await requestConfirmation(confirmation))) return;
    setIsPending(true);
    try {
      const result = await perform(input);
      if (successMessage) showSnackbar(successMessage);
      onSuccess?.(result);
      void queryClient.invalidateQueries();
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
    setIsPending(false);
  }
  return { run: (input) => void confirmAndRun(input), isPending };
}
