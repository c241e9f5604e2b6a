import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '../../constants/layout';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';
import { Column } from '../layouts/Stack';
import type { FieldProps } from './FieldFrame';

/** The whole row is the touch target. */
export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  const isOn = Boolean(value);
  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <Column fill gap={0}>
        <AppText>{label}</AppText>
        {hint ? <AppText variant="secondary">{hint}</AppText> : null}
      </Column>
      <Icon
        name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'}
        size={48}
        color={isOn ? 'primary' : 'mutedText'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 4,
    borderRadius: CONTROL_RADIUS,
  },
});
