import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '../basics/AppText';
import { Column } from '../layouts/Stack';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldFrameProps {
  errorMessage?: string;
  hint?: string;
  children: ReactNode;
}

/** Puts a field's error, or else its hint, under it. */
export function FieldFrame({ errorMessage, hint, children }: FieldFrameProps): ReactElement {
  const message = errorMessage ?? hint;
  return (
    <Column gap={4}>
      {children}
      {message ? (
        <AppText
          role={errorMessage ? 'alert' : undefined}
          variant="secondary"
          color={errorMessage ? 'error' : 'mutedText'}
          style={styles.message}
        >
          {message}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: 4 } });
