import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { AppText } from '../basics/AppText';
import { Button, type Command } from '../basics/Button';
import { Column, Row } from './Stack';

interface SectionProps {
  title: string;
  action?: Command;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap={8}>
      <Row justify="space-between" style={styles.heading}>
        <AppText role="heading" aria-level={2} variant="strong" style={styles.title}>
          {title}
        </AppText>
        {action && <Button variant="text" style={styles.action} {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 32 },
  title: { flexShrink: 1, marginLeft: 2 },
  action: { minHeight: MIN_TOUCH_SIZE, maxWidth: '60%', marginVertical: -8, paddingHorizontal: 4 },
});
