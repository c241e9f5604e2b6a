import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useColors';
import { AppText } from './AppText';

const MAX_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <AppText variant="label" color="warning" align="center" maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: 12,
    backgroundColor: colors.warningContainer,
  },
}));
