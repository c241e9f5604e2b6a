import { getWeekRange } from '@finish-tally/core/calendar';
import { TIMESHEET_FLAGS, timesheetSchema, type Timesheet } from '@finish-tally/core/schemas/timesheet';
import { AppText } from '@finish-tally/frontend/src/components/basics/AppText';
import { Button } from '@finish-tally/frontend/src/components/basics/Button';
import { Pill } from '@finish-tally/frontend/src/components/basics/Pill';
import { PeriodPicker } from '@finish-tally/frontend/src/components/forms/PeriodPicker';
import { Screen } from '@finish-tally/frontend/src/components/layouts/Screen';
import { ScrollContent } from '@finish-tally/frontend/src/components/layouts/ScrollContent';
import { Row } from '@finish-tally/frontend/src/components/layouts/Stack';
import { ListToolbar } from '@finish-tally/frontend/src/components/lists/ListToolbar';
import { EmptyState } from '@finish-tally/frontend/src/components/states/EmptyState';
import { QueryPlaceholder } from '@finish-tally/frontend/src/components/states/QueryContent';
import { StaleDataNotice } from '@finish-tally/frontend/src/components/states/StaleDataNotice';
import { UnpricedNotice } from '@finish-tally/frontend/src/components/states/UnpricedNotice';
import { LIVE_REFETCH_INTERVAL_MS, useApiQuery } from '@finish-tally/frontend/src/hooks/useApiQuery';
import { useOpenPath } from '@finish-tally/frontend/src/hooks/useAppNavigation';
import { usePeriodParams } from '@finish-tally/frontend/src/hooks/usePeriodParams';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LaborFilterChips } from '../../components/LaborFilterChips';
import { buildPath } from '../../routes/buildPath';
import { DaySheet, type WorkerDay } from './DaySheet';
import { ProjectHoursCard } from './ProjectHoursCard';
import { TimesheetGrid } from './TimesheetGrid';
import { TimesheetSummary } from './TimesheetSummary';
import { useFlagPills } from './useFlagPills';

const MAX_DAY_COUNT_WITHOUT_SCROLLING = 7;

function GridLegend({ timesheet: { rows, dayTotals } }: { timesheet: Timesheet }): ReactElement | null {
  const { t } = useTranslation();
  const flagPills = useFlagPills();
  const usedFlags = new Set(rows.flatMap(({ days }) => days.flatMap(({ flags }) => flags)));
  const isScrollable = dayTotals.length > MAX_DAY_COUNT_WITHOUT_SCROLLING;
  if (usedFlags.size === 0 && !isScrollable) return null;
  return (
    <Row wrap gap={8}>
      {TIMESHEET_FLAGS.filter((flag) => usedFlags.has(flag)).map((flag) => (
        <Pill key={flag} {...flagPills[flag]} />
      ))}
      {isScrollable && <AppText variant="secondary">{t('timesheets.scrollHint')}</AppText>}
    </Row>
  );
}

function TimesheetContent({ timesheet, projectId }: { timesheet: Timesheet; projectId?: string }): ReactElement {
  const { t } = useTranslation();
  const [selectedDay, setSelectedDay] = useState<WorkerDay>();
  if (timesheet.rows.length === 0) {
    return <EmptyState icon="timetable" title={t('timesheets.emptyTitle')} message={t('timesheets.emptyMessage')} />;
  }

  return (
    <>
      <TimesheetSummary timesheet={timesheet} />
      <UnpricedNotice unpricedMs={timesheet.totals.unpricedMs} />
      <TimesheetGrid timesheet={timesheet} onSelectDay={setSelectedDay} />
      <GridLegend timesheet={timesheet} />
      <ProjectHoursCard projects={timesheet.projects} />
      {selectedDay && <DaySheet {...selectedDay} projectId={projectId} onClose={() => setSelectedDay(undefined)} />}
    </>
  );
}

export function TimesheetsScreen(): ReactElement {
  const { t } = useTranslation();
  const openPath = useOpenPath();
  const { period, filter, setParams } = usePeriodParams(getWeekRange);
  const params = { ...period, ...filter };
  const query = useApiQuery('/timesheets', timesheetSchema, { params, refetchInterval: LIVE_REFETCH_INTERVAL_MS });

  return (
    <Screen
      title={t('sections.timesheets')}
      accessory={
        <Button
          variant="outlined"
          icon="tray-arrow-down"
          label={t('timesheets.export')}
          onPress={() => openPath(buildPath('/reports', params))}
        />
      }
      action={{ label: t('payRun.title'), onPress: () => openPath(buildPath('/pay-statements/issue', { ...period })) }}
    >
      <ScrollContent>
        <ListToolbar>
          <PeriodPicker period={period} onChange={setParams} />
          <LaborFilterChips filter={filter} onChange={setParams} />
        </ListToolbar>
        <StaleDataNotice query={query} />
        {query.data ? (
          <TimesheetContent timesheet={query.data} projectId={filter.projectId} />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </ScrollContent>
    </Screen>
  );
}
