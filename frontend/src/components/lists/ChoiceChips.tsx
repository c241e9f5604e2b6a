import type { ReactElement } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useColors';
import type { Option } from '../../hooks/useOptions';
import { AppText } from '../basics/AppText';
import { Icon, type IconName } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';
import { Row } from '../layouts/Stack';

interface ChipProps extends AccessibilityProps {
  label: string;
  isSelected?: boolean;
  trailingIcon?: IconName;
  onPress: () => void;
}

export function Chip({ label, isSelected, trailingIcon, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimaryContainer' : 'mutedText';
  return (
    <Touchable style={styles.touchTarget} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {isSelected && <Icon name="check" size={16} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </Touchable>
  );
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few. */
export function ChoiceChips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label={label} gap={8} style={useStyles().group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { maxWidth: '100%', rowGap: 0 },
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: 24,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
}));
