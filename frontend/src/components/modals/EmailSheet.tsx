import { emailSchema } from '@finish-tally/core/schemas/fields';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Button } from '../basics/Button';
import { TextField } from '../forms/TextField';
import { ErrorNotice } from '../states/ErrorNotice';
import { Sheet } from './Sheet';

const recipientSchema = z.object({ email: emailSchema });

interface EmailSheetProps {
  title: string;
  defaultEmail: string | null | undefined;
  onSend: (email: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for or confirms a recipient and sends. It closes on success, and shows a failure in place. */
export function EmailSheet({ title, defaultEmail, onSend, onClose }: EmailSheetProps): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { showSnackbar } = useFeedback();
  const form = useSchemaForm(recipientSchema, { email: defaultEmail ?? '' });
  const submission = useMutation({
    mutationFn: (email: string) => onSend(email),
    onSuccess(_result, email) {
      onClose();
      showSnackbar(t('mail.wasQueued', { email }));
      void queryClient.invalidateQueries();
    },
  });
  const submitForm = form.handleSubmit(({ email }) => submission.mutate(email));

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('mail.recipient')}
        hint={t('mail.replyHint')}
        autoFocus={!defaultEmail}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={submission.error} />
      <Button label={t('mail.send')} icon="send-outline" isLoading={submission.isPending} onPress={submitForm} />
    </Sheet>
  );
}
