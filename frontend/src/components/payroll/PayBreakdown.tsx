import { formatDuration, formatLocalTime } from '@finish-tally/core/formatting';
import type { PayShift } from '@finish-tally/core/schemas/payStatement';
import { groupBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '../basics/Figure';
import { Pill } from '../basics/Pill';
import { Card } from '../layouts/Card';
import { DateCard } from '../layouts/DateCard';
import { ResponsiveColumns } from '../layouts/ResponsiveColumns';
import { Section } from '../layouts/Section';
import { Row } from '../layouts/Stack';
import { ListRow } from '../lists/ListRow';
import { EarningsCard, type EarningsProps } from './EarningsCard';

function ShiftList({ shifts }: { shifts: PayShift[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('payStatement.shifts')}>
      {Object.entries(groupBy(shifts, (shift) => shift.date)).map(([date, dayShifts]) => (
        <DateCard key={date} date={date}>
          {dayShifts.map((shift) => (
            <ListRow
              key={shift.timeEntryId}
              title={shift.projectName}
              subtitle={`${formatLocalTime(shift.startTime)} – ${formatLocalTime(shift.endTime)}`}
              pills={shift.isPartial && <Pill label={t('payStatement.partialShift')} />}
              value={formatDuration(shift.durationMs)}
            />
          ))}
        </DateCard>
      ))}
    </Section>
  );
}

/** The body of a statement, or of its preview. */
export function PayBreakdown(props: EarningsProps): ReactElement {
  const { days, regularMs, overtimeMs, doubleTimeMs, shifts } = props.figures;
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Row wrap>
          <Figure label={t('payStatement.days')} value={String(days)} />
          <Figure label={t('common.regular')} value={formatDuration(regularMs)} />
          <Figure label={t('common.overtime')} value={formatDuration(overtimeMs)} />
          {doubleTimeMs > 0 && <Figure label={t('common.doubleTime')} value={formatDuration(doubleTimeMs)} />}
        </Row>
      </Card>
      <ResponsiveColumns>
        <Section title={t('payStatement.earnings')}>
          <EarningsCard {...props} />
        </Section>
        {shifts.length > 0 && <ShiftList shifts={shifts} />}
      </ResponsiveColumns>
    </>
  );
}
