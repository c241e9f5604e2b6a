import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../basics/AppText';
import { Row } from '../layouts/Stack';

interface DetailRowProps {
  label: string;
  value: string;
  leading?: ReactNode;
  isTotal?: boolean;
}

/** A label with its value at the right, inside a Card. */
export function DetailRow({ label, value, leading, isTotal }: DetailRowProps): ReactElement {
  return (
    <Row accessible role="group" aria-label={`${label}: ${value}`}>
      {leading}
      <AppText variant={isTotal ? 'figure' : 'body'} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={isTotal ? 'figure' : 'strong'} align="right" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, value: { maxWidth: '65%' } });
