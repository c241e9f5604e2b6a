import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReset } from 'react-hook-form';

/** Returns the function that drops a form's changes and goes back without asking, as after deleting its entity. */
export function useDiscardForm<Values extends FieldValues>(form: { reset: UseFormReset<Values> }): () => void {
  const navigation = useNavigation();
  const [isDiscarded, setIsDiscarded] = useState(false);
  // Navigation waits for the render in which the reset disables `useDiscardGuard`.
  useEffect(() => {
    if (isDiscarded) navigation.goBack();
  }, [isDiscarded, navigation]);

  return () => {
    form.reset(undefined, { keepDirty: false, keepDirtyValues: false });
    setIsDiscarded(true);
  };
}
