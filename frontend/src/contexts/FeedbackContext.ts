import { createContext, use } from 'react';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Feedback {
  showSnackbar: (message: string) => void;
  /** Resolves to true when the user confirms. iOS shows one modal at a time, so this is not for use inside a Sheet. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback must be called inside FeedbackProvider');
  return feedback;
}
