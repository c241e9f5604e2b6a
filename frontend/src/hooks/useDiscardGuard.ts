import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/AppContext';
import { useFeedback } from '../contexts/FeedbackContext';

/** Asks before the user leaves a screen that has unsaved changes, by any route, Android's back button included. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const { guardPageUnload } = useServices();

  useEffect(() => (hasUnsavedChanges ? guardPageUnload?.() : undefined), [guardPageUnload, hasUnsavedChanges]);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const confirmation = {
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      confirmLabel: t('forms.discard'),
      cancelLabel: t('forms.keepEditing'),
      isDestructive: true,
    };
    void requestConfirmation(confirmation).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
