import { addDays } from '@finish-tally/core/calendar';
import { OVERTIME_RULES } from '@finish-tally/core/pricing/pricingTypes';
import { uniq } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import type { Option } from '../../../hooks/useOptions';

const US_TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
  'America/Puerto_Rico',
];
const ANY_SUNDAY = '2023-01-01';
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

interface PayRuleOptions {
  timeZones: Option[];
  weekdays: Option<number>[];
  overtimeRules: Option[];
  getTimeZoneLabel: (timeZone: string) => string;
  getWeekdayLabel: (weekday: number) => string;
}

/** `currentTimeZone` came from a browser at sign-up, so it can be one that the list lacks. */
export function usePayRuleOptions(currentTimeZone: string): PayRuleOptions {
  const { t } = useTranslation();
  const format = useFormat();
  const getWeekdayLabel = (weekday: number): string => upperFirst(format.date(addDays(ANY_SUNDAY, weekday), 'weekday'));
  const getTimeZoneLabel = (timeZone: string): string =>
    t(`settings.zones.${timeZone}`, { defaultValue: timeZone.replace(/.*\//, '').replaceAll('_', ' ') });

  return {
    timeZones: uniq([...US_TIME_ZONES, currentTimeZone]).map((value) => ({ value, label: getTimeZoneLabel(value) })),
    weekdays: WEEKDAYS.map((value) => ({ value, label: getWeekdayLabel(value) })),
    overtimeRules: OVERTIME_RULES.map((value) => ({
      value,
      label: t(`settings.rules.${value}.name`),
      description: t(`settings.rules.${value}.description`),
    })),
    getTimeZoneLabel,
    getWeekdayLabel,
  };
}
