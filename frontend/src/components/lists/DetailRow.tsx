import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../basics/AppText';
import { Column, Row } from '../layouts/Stack';

interface DetailRowProps {
  label: string;
  value: string;
  caption?: string;
  leading?: ReactNode;
  isTotal?: boolean;
}

/** A label with its value at the right, inside a Card. */
export function DetailRow({ label, value, caption, leading, isTotal }: DetailRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const styles = isLargeText ? largeTextStyles : regularStyles;
  return (
    <Column gap={0}>
      <Row wrap={isLargeText} accessible role="group" aria-label={`${label}: ${value}`}>
        {leading}
        <AppText variant={isTotal ? 'figure' : 'body'} style={styles.label}>
          {label}
        </AppText>
        <AppText variant={isTotal ? 'figure' : 'strong'} align="right" style={styles.value}>
          {value}
        </AppText>
      </Row>
      {caption ? <AppText variant="secondary">{caption}</AppText> : null}
    </Column>
  );
}

const regularStyles = StyleSheet.create({ label: { flex: 1 }, value: { maxWidth: '65%' } });
const largeTextStyles = StyleSheet.create({ label: { maxWidth: '90%' }, value: { flexGrow: 1, maxWidth: '100%' } });
