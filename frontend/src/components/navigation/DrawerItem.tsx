import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useColors';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { AppText } from '../basics/AppText';
import { CountBadge } from '../basics/CountBadge';
import { Icon, type IconName } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';

interface DrawerItemProps {
  label: string;
  icon: IconName;
  badgeCount?: number;
  isActive: boolean;
  onPress: () => void;
}

export function DrawerItem({ label, icon, badgeCount = 0, isActive, onPress }: DrawerItemProps): ReactElement {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const color = isActive ? 'header' : 'onHeader';
  return (
    <Touchable
      aria-current={isActive ? 'page' : undefined}
      onPress={onPress}
      style={[styles.item, isDesktop && styles.compact, isActive && styles.active]}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText variant="strong" color={color} style={styles.label}>
        {label}
      </AppText>
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  compact: { minHeight: 40 },
  active: { backgroundColor: colors.onHeader },
  label: { flex: 1 },
}));
