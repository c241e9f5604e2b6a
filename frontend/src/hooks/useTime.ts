import { getLocalDate, type LocalDate } from '@finish-tally/core/calendar';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/AppContext';
import { useSession } from '../contexts/SessionContext';

export const SECOND_MS = 1000;

/** Polls a value that derives from the current time while the screen has focus, and renders only when it changes. */
export function useTimeValue<Value extends string | number | boolean>(
  getValue: (nowMs: number) => Value,
  intervalMs = SECOND_MS,
): Value {
  const { getNowMs } = useServices();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onTick: () => void) => {
      if (!isFocused) return () => undefined;
      const timer = setInterval(onTick, intervalMs);
      // Timers stop in the background.
      const subscription = AppState.addEventListener('change', onTick);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    },
    [intervalMs, isFocused],
  );
  return useSyncExternalStore(subscribe, () => getValue(getNowMs()));
}

/** The current time, rounded down to a multiple of `stepMs`. */
export function useNowMs(stepMs: number): number {
  // Polling faster than the step keeps timer drift from skipping a step.
  return useTimeValue((nowMs) => nowMs - (nowMs % stepMs), Math.min(stepMs / 4, SECOND_MS));
}

/** Today's date in the company's zone. */
export function useToday(): LocalDate {
  const { timeZone } = useSession().company;
  return useTimeValue((nowMs) => getLocalDate(nowMs, timeZone), 10 * SECOND_MS);
}
