import { sumBy } from 'es-toolkit/math';
import { DAY_MS, HOUR_MS } from '../calendar';
import type { CompanyWeek } from './companyWeek';
import type { OvertimeRule, WorkSegment } from './pricingTypes';

/** 1.5 × Nevada's minimum wage of $12.00, in force since July 2024. */
const NEVADA_RATE_THRESHOLD_CENTS = 1800;
/** A gap of up to this length is a meal break: it is not counted, and does not end consecutive hours. */
const COLORADO_MAX_BREAK_MS = HOUR_MS;

/** The time in a segment that a state's rule pays at a premium, whatever the week's total. */
interface DailyPremium {
  overtimeMs: number;
  doubleTimeMs: number;
}

/** `earlierSegments` is chronological and includes the entries that overlap `week.previousDay`. */
type DailyRule = (segment: WorkSegment, earlierSegments: WorkSegment[], week: CompanyWeek) => DailyPremium;

/** Returns how much of `durationMs` lies past `limitHours`, when `workedMs` came before it. */
export function getExcessMs(workedMs: number, durationMs: number, limitHours: number): number {
  return Math.min(durationMs, Math.max(0, workedMs + durationMs - Math.round(limitHours * HOUR_MS)));
}

function getDailyExcessMs(segment: WorkSegment, earlierSegments: WorkSegment[], limitHours: number): number {
  const workedMs = sumBy(earlierSegments, ({ date, durationMs }) => (date === segment.date ? durationMs : 0));
  return getExcessMs(workedMs, segment.durationMs, limitHours);
}

const applyFederalRule: DailyRule = () => ({ overtimeMs: 0, doubleTimeMs: 0 });

const applyAlaskaRule: DailyRule = (segment, earlierSegments) => ({
  overtimeMs: getDailyExcessMs(segment, earlierSegments, 8),
  doubleTimeMs: 0,
});

const applyCaliforniaRule: DailyRule = (segment, earlierSegments, week) => {
  const workedDates = new Set([...earlierSegments, segment].map(({ date }) => date));
  const isSeventhDay = week.days.every((day) => workedDates.has(day.date));
  const premiumMs = getDailyExcessMs(segment, earlierSegments, isSeventhDay ? 0 : 8);
  const doubleTimeMs = getDailyExcessMs(segment, earlierSegments, isSeventhDay ? 8 : 12);
  return { overtimeMs: premiumMs - doubleTimeMs, doubleTimeMs };
};

function getOverlapMs(segment: WorkSegment, startMs: number, endMs: number): number {
  return Math.max(0, Math.min(segment.startMs + segment.durationMs, endMs) - Math.max(segment.startMs, startMs));
}

/** A Nevada workday is the 24 hours from the start of work; the next begins with the first work after it. */
function listWorkdayStarts(segments: WorkSegment[]): number[] {
  const workdayStarts: number[] = [];
  let workdayEndMs = -Infinity;
  for (const segment of segments) {
    while (segment.startMs + segment.durationMs > workdayEndMs) {
      const workdayStartMs = Math.max(segment.startMs, workdayEndMs);
      workdayStarts.push(workdayStartMs);
      workdayEndMs = workdayStartMs + DAY_MS;
    }
  }
  return workdayStarts;
}

const applyNevadaRule: DailyRule = (segment, earlierSegments) => {
  const isExempt = segment.hourlyRateCents !== null && segment.hourlyRateCents >= NEVADA_RATE_THRESHOLD_CENTS;
  if (isExempt) return { overtimeMs: 0, doubleTimeMs: 0 };

  let overtimeMs = 0;
  for (const startMs of listWorkdayStarts([...earlierSegments, segment])) {
    const endMs = startMs + DAY_MS;
    const workedMs = sumBy(earlierSegments, (earlier) => getOverlapMs(earlier, startMs, endMs));
    overtimeMs += getExcessMs(workedMs, getOverlapMs(segment, startMs, endMs), 8);
  }
  return { overtimeMs, doubleTimeMs: 0 };
};

function getConsecutiveWorkMs(segment: WorkSegment, earlierSegments: WorkSegment[]): number {
  let workedMs = 0;
  let runStartMs = segment.startMs;
  for (const earlier of [...earlierSegments].reverse()) {
    if (runStartMs - (earlier.startMs + earlier.durationMs) > COLORADO_MAX_BREAK_MS) break;
    workedMs += earlier.durationMs;
    runStartMs = earlier.startMs;
  }
  return workedMs;
}

const applyColoradoRule: DailyRule = (segment, earlierSegments) => {
  const consecutiveExcessMs = getExcessMs(getConsecutiveWorkMs(segment, earlierSegments), segment.durationMs, 12);
  return { overtimeMs: Math.max(consecutiveExcessMs, getDailyExcessMs(segment, earlierSegments, 12)), doubleTimeMs: 0 };
};

export const DAILY_RULES: Record<OvertimeRule, DailyRule> = {
  federal: applyFederalRule,
  california: applyCaliforniaRule,
  alaska: applyAlaskaRule,
  nevada: applyNevadaRule,
  colorado: applyColoradoRule,
};
