import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { AppText } from '../basics/AppText';
import { IconButton } from '../basics/IconButton';
import { Row } from '../layouts/Stack';

interface PeriodStepperProps {
  label: string;
  color?: ColorName;
  hasNext?: boolean;
  /** Receives -1 for the previous period and 1 for the next. */
  onStep: (direction: -1 | 1) => void;
}

export function PeriodStepper({ label, color = 'text', hasNext = true, onStep }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={0} justify="space-between">
      <IconButton icon="chevron-left" color={color} label={t('common.earlier')} onPress={() => onStep(-1)} />
      <AppText variant="strong" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon="chevron-right"
        color={color}
        label={t('common.later')}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
