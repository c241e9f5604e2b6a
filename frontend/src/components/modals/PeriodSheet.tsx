import type { DateRange } from '@finish-tally/core/calendar';
import { findPeriodType, getPeriod, PAY_PERIOD_TYPES, type PeriodType } from '@finish-tally/core/payroll/payPeriods';
import { periodSchema } from '@finish-tally/core/schemas/period';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useFormat } from '../../hooks/useFormat';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Button } from '../basics/Button';
import { DateTimeField } from '../forms/DateTimeField';
import { Fieldset } from '../forms/Fieldset';
import { RowCard } from '../layouts/Card';
import { ResponsiveColumns } from '../layouts/ResponsiveColumns';
import { OptionRow } from '../lists/OptionRow';
import { Sheet } from './Sheet';

export interface PeriodChoiceProps {
  period: DateRange;
  /** Defaults to the pay periods. */
  types?: readonly PeriodType[];
  onChange: (period: DateRange) => void;
}

export function PeriodSheet({
  period,
  types = PAY_PERIOD_TYPES,
  onChange,
  onClose,
}: PeriodChoiceProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { weekStart } = useSession().company;
  const { control, handleSubmit } = useSchemaForm(periodSchema, period);
  const currentType = findPeriodType(period, weekStart);
  const options = types.map((type) => ({
    type,
    range: type === currentType ? period : getPeriod(type, period.from, weekStart),
  }));

  function selectPeriod(range: DateRange): void {
    onClose();
    onChange(range);
  }

  return (
    <Sheet title={t('period.label')} onClose={onClose}>
      <RowCard>
        {options.map(({ type, range }) => (
          <OptionRow
            key={type}
            label={t(`period.${type}`)}
            description={format.dateRange(range, 'withYear')}
            isSelected={type === currentType}
            onPress={() => selectPeriod(range)}
          />
        ))}
      </RowCard>
      <Fieldset title={t('period.custom')}>
        <ResponsiveColumns minColumnWidth={150}>
          <DateTimeField control={control} name="from" mode="date" label={t('period.from')} />
          <DateTimeField control={control} name="to" mode="date" label={t('period.to')} />
        </ResponsiveColumns>
        <Button variant="tonal" label={t('period.apply')} onPress={handleSubmit(selectPeriod)} />
      </Fieldset>
    </Sheet>
  );
}
