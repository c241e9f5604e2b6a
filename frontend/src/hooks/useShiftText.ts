import { useFormat, type Format } from './useFormat';

/** `Fri, Jan 8 · 7:00 AM – 3:30 PM` */
export function useShiftText(): Format['shiftTimes'] {
  const format = useFormat();
  return (shift) => `${format.instantDate(shift.clockIn)} · ${format.shiftTimes(shift)}`;
}
