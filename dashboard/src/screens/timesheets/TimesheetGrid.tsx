import type { LaborTotals } from '@finish-tally/core/pricing/laborTotals';
import type { Timesheet, TimesheetRow } from '@finish-tally/core/schemas/timesheet';
import { AppText } from '@finish-tally/frontend/src/components/basics/AppText';
import { Avatar } from '@finish-tally/frontend/src/components/basics/Avatar';
import { Card } from '@finish-tally/frontend/src/components/layouts/Card';
import { Column, Row } from '@finish-tally/frontend/src/components/layouts/Stack';
import { useFormat } from '@finish-tally/frontend/src/hooks/useFormat';
import { sumBy } from 'es-toolkit/math';
import type { CSSProperties, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DayButton } from './DayButton';
import type { WorkerDay } from './DaySheet';
import { CellText, GridCell, HoursText } from './GridCell';
import { useTotalColumns } from './useTotalColumns';

const WORKER_COLUMN = { left: 0, width: 190 };

function WorkerCell({ row }: { row: TimesheetRow }): ReactElement {
  const { t } = useTranslation();
  return (
    <GridCell scope="row" frozenPosition={WORKER_COLUMN}>
      <Row style={styles.worker}>
        <Avatar name={row.userName} />
        <Column fill gap={0}>
          <AppText variant="strong" numberOfLines={2}>
            {row.userName}
          </AppText>
          {!row.active && <AppText variant="secondary">{t('common.deactivated')}</AppText>}
        </Column>
      </Row>
    </GridCell>
  );
}

interface TimesheetGridProps {
  timesheet: Timesheet;
  onSelectDay: (day: WorkerDay) => void;
}

/** Workers by dates. The dates scroll sideways between the frozen names and totals. */
export function TimesheetGrid({
  timesheet: { rows, totals, dayTotals },
  onSelectDay,
}: TimesheetGridProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const totalColumns = useTotalColumns(totals);
  const renderTotals = (laborTotals: LaborTotals): ReactElement[] =>
    totalColumns.map(({ title, frozenPosition, renderCell }) => (
      <GridCell key={title} frozenPosition={frozenPosition}>
        {renderCell(laborTotals)}
      </GridCell>
    ));

  return (
    <Card style={styles.card}>
      <div
        style={{ ...SCROLL_STYLE, scrollPaddingRight: sumBy(totalColumns, (column) => column.frozenPosition.width) }}
      >
        <table aria-label={t('sections.timesheets')} style={TABLE_STYLE}>
          <thead>
            <tr>
              <GridCell scope="col" frozenPosition={WORKER_COLUMN}>
                <CellText variant="label" color="mutedText" align="left">
                  {t('common.worker')}
                </CellText>
              </GridCell>
              {dayTotals.map(({ date }) => (
                <GridCell key={date} scope="col">
                  <CellText variant="label" color="mutedText">
                    {format.date(date, 'weekdayShort')} {format.date(date, 'day')}
                  </CellText>
                </GridCell>
              ))}
              {totalColumns.map(({ title, frozenPosition }) => (
                <GridCell key={title} scope="col" frozenPosition={frozenPosition}>
                  <CellText variant="label" color="mutedText">
                    {title}
                  </CellText>
                </GridCell>
              ))}
            </tr>
          </thead>
          <tbody>
            {rows.map((row) => (
              <tr key={row.userId}>
                <WorkerCell row={row} />
                {row.days.map((day) => (
                  <GridCell key={day.date}>
                    <DayButton
                      userName={row.userName}
                      day={day}
                      onPress={() => onSelectDay({ userId: row.userId, userName: row.userName, date: day.date })}
                    />
                  </GridCell>
                ))}
                {renderTotals(row)}
              </tr>
            ))}
          </tbody>
          <tfoot>
            <tr>
              <GridCell scope="row" frozenPosition={WORKER_COLUMN}>
                <CellText variant="strong" align="left">
                  {t('common.total')}
                </CellText>
              </GridCell>
              {dayTotals.map(({ date, durationMs }) => (
                <GridCell key={date}>
                  <HoursText variant="strong" durationMs={durationMs} />
                </GridCell>
              ))}
              {renderTotals(totals)}
            </tr>
          </tfoot>
        </table>
      </div>
    </Card>
  );
}

// The scroll padding keeps a focused cell clear of the frozen columns.
const SCROLL_STYLE: CSSProperties = { overflowX: 'auto', scrollPaddingLeft: WORKER_COLUMN.width };
const TABLE_STYLE: CSSProperties = { width: '100%', borderSpacing: 0 };
const styles = StyleSheet.create({
  card: { paddingHorizontal: 10, paddingVertical: 2 },
  worker: { width: WORKER_COLUMN.width, padding: 10 },
});
