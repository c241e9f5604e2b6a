import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useColors';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { AppText } from '../basics/AppText';
import { Touchable } from '../basics/Touchable';
import type { ChoiceProps } from '../lists/ChoiceChips';

/** Switches between the parts of one screen. */
export function Tabs<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.tabs}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isDesktop && styles.desktopTab, isSelected && styles.selected]}
          >
            <AppText variant="strong" color={isSelected ? 'primary' : 'mutedText'} style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroll: { flexGrow: 0 },
  tabs: { flexGrow: 1, borderBottomWidth: 1, borderColor: colors.divider },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderBottomWidth: 3,
    borderColor: colors.transparent,
  },
  desktopTab: { flexGrow: 0, paddingHorizontal: 20 },
  selected: { borderColor: colors.primary },
  label: { fontSize: 15 },
}));
