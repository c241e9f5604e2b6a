import { formatDuration } from '@finish-tally/core/formatting';
import type { TimesheetDay } from '@finish-tally/core/schemas/timesheet';
import { AppText } from '@finish-tally/frontend/src/components/basics/AppText';
import { Icon } from '@finish-tally/frontend/src/components/basics/Icon';
import { Touchable } from '@finish-tally/frontend/src/components/basics/Touchable';
import { Row } from '@finish-tally/frontend/src/components/layouts/Stack';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '@finish-tally/frontend/src/constants/layout';
import { TONE_COLORS } from '@finish-tally/frontend/src/constants/theme';
import { useColors } from '@finish-tally/frontend/src/hooks/useColors';
import { useFormat } from '@finish-tally/frontend/src/hooks/useFormat';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDecimalHours } from '../../formatDecimalHours';
import { HoursText } from './GridCell';
import { useFlagPills } from './useFlagPills';

interface DayButtonProps {
  userName: string;
  day: TimesheetDay;
  onPress: () => void;
}

/** One worker's hours on one date, with an icon for each flag and the color of the first. */
export function DayButton({ userName, day, onPress }: DayButtonProps): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const flagPills = useFlagPills();
  const pills = day.flags.map((flag) => flagPills[flag]);
  const toneColors = pills[0] && TONE_COLORS[pills[0].tone];
  const labelParts = [
    userName,
    format.date(day.date),
    formatDuration(day.durationMs),
    ...pills.map(({ label }) => label),
  ];

  return (
    <Touchable aria-label={labelParts.join(', ')} onPress={onPress} style={styles.button}>
      {toneColors ? (
        <Row gap={4} style={[styles.pill, { backgroundColor: colors[toneColors.background] }]}>
          {pills.map(({ icon }) => (
            <Icon key={icon} name={icon} size={15} color={toneColors.foreground} />
          ))}
          <AppText variant="label" color={toneColors.foreground}>
            {formatDecimalHours(day.durationMs)}
          </AppText>
        </Row>
      ) : (
        <HoursText durationMs={day.durationMs} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: '100%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 60,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
  },
  pill: { marginLeft: 4, paddingLeft: 8, paddingRight: 10, paddingVertical: 3, borderRadius: 24 },
});
