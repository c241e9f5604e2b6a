import type { DateRange, LocalDate } from '@finish-tally/core/calendar';
import { periodSchema } from '@finish-tally/core/schemas/period';
import { timesheetFilterSchema, type TimesheetFilter } from '@finish-tally/core/schemas/timesheet';
import { useNavigation, useRoute, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useSession } from '../contexts/SessionContext';
import { useToday } from './useTime';

interface PeriodParams {
  period: DateRange;
  filter: TimesheetFilter;
  /** Not validated. */
  params: object | undefined;
  setParams: (params: object) => void;
}

/** Keeps a screen's period and filters in its URL. Missing or malformed values give the defaults. */
export function usePeriodParams(getDefaultPeriod: (today: LocalDate, weekStart: number) => DateRange): PeriodParams {
  const { params } = useRoute();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const defaultPeriod = getDefaultPeriod(useToday(), useSession().company.weekStart);
  return {
    period: periodSchema.safeParse(params).data ?? defaultPeriod,
    filter: timesheetFilterSchema.safeParse(params).data ?? {},
    params,
    setParams: (changedParams) => navigation.setParams(changedParams),
  };
}
