import { findPeriodType, getAdjacentPeriod } from '@finish-tally/core/payroll/payPeriods';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CONTROL_RADIUS } from '../../constants/layout';
import { useSession } from '../../contexts/SessionContext';
import { createThemedStyles } from '../../hooks/useColors';
import { useFormat } from '../../hooks/useFormat';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { Chip } from '../lists/ChoiceChips';
import { PeriodSheet, type PeriodChoiceProps } from '../modals/PeriodSheet';
import { PeriodStepper } from '../navigation/PeriodStepper';

/** A stepper through periods, and a chip that changes their length. It belongs in a ListToolbar. */
export function PeriodPicker(props: PeriodChoiceProps): ReactElement {
  const { period, onChange } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const isDesktop = useIsDesktop();
  const { weekStart } = useSession().company;
  const [isOpen, setIsOpen] = useState(false);
  const typeLabel = t(`period.${findPeriodType(period, weekStart) ?? 'custom'}`);

  return (
    <>
      <View style={[styles.stepper, !isDesktop && styles.fullWidth]}>
        <PeriodStepper
          label={format.dateRange(period, 'withYear')}
          onStep={(direction) => onChange(getAdjacentPeriod(period, direction, weekStart))}
        />
      </View>
      <Chip
        aria-label={`${t('period.label')}: ${typeLabel}`}
        label={typeLabel}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PeriodSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    maxWidth: '100%',
    marginVertical: 4,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  fullWidth: { width: '100%' },
}));
