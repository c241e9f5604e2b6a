import { useMutation, useQueryClient } from '@tanstack/react-query';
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

/** What a button does outside a form: ask first if needed, run, refetch the open screens and report the outcome. */
export function useAction<Result, Input = void>(
  perform: (input: Input) => Promise<Result>,
  { confirmation, successMessage, onSuccess }: ActionOptions<Result> = {},
): Action<Input> {
  const queryClient = useQueryClient();
  const { showSnackbar, requestConfirmation } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => perform(input),
    onSuccess(result) {
      if (successMessage) showSnackbar(successMessage);
      onSuccess?.(result);
      void queryClient.invalidateQueries();
    },
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });

  async function confirmAndRun(input: Input): Promise<void> {
    if (!confirmation || (await requestConfirmation(confirmation))) mutate(input);
  }
  return { run: (input) => void confirmAndRun(input), isPending };
}
