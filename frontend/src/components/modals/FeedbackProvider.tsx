import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_RADIUS } from '../../constants/layout';
import { FeedbackContext, type Confirmation, type Feedback } from '../../contexts/FeedbackContext';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { AppText } from '../basics/AppText';
import { Button } from '../basics/Button';
import { ButtonGroup } from '../layouts/ButtonGroup';
import { Sheet } from './Sheet';

const MIN_SNACKBAR_DURATION_MS = 3000;
const READING_MS_PER_CHARACTER = 70;

interface OpenConfirmation extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: OpenConfirmation): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={() => onAnswer(false)}>
      <AppText color="mutedText">{message}</AppText>
      <ButtonGroup>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="outlined" onPress={() => onAnswer(false)} />
      </ButtonGroup>
    </Sheet>
  );
}

export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  const isDesktop = useIsDesktop();
  const [message, setMessage] = useState('');
  const [confirmation, setConfirmation] = useState<OpenConfirmation | null>(null);
  const feedback = useMemo<Feedback>(
    () => ({
      showSnackbar: setMessage,
      requestConfirmation: (request) =>
        new Promise<boolean>((onAnswer) => setConfirmation({ ...request, onAnswer })).finally(() =>
          setConfirmation(null),
        ),
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      {children}
      {confirmation && <ConfirmationSheet {...confirmation} />}
      {message !== '' && (
        <Snackbar
          key={message}
          visible
          duration={Math.max(MIN_SNACKBAR_DURATION_MS, message.length * READING_MS_PER_CHARACTER)}
          onDismiss={() => setMessage('')}
          pointerEvents="none"
          wrapperStyle={[styles.wrapper, !isDesktop && { top, bottom: 'auto' }]}
          style={styles.snackbar}
        >
          {message}
        </Snackbar>
      )}
    </FeedbackContext>
  );
}

// A phone screen has its main figure under the app bar and its main button at the bottom, so there the snackbar covers
// the app bar and lets taps through.
const styles = StyleSheet.create({
  wrapper: { alignItems: 'center' },
  snackbar: { width: '92%', maxWidth: 480, marginTop: 4, marginBottom: 24, borderRadius: CONTROL_RADIUS },
});
