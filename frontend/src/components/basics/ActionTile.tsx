import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { CARD_RADIUS } from '../../constants/layout';
import { createThemedStyles, useColors } from '../../hooks/useColors';
import { AppText } from './AppText';
import type { Command } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export function ActionTile({ label, icon, disabled, isLoading, onPress }: Command & { icon: IconName }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.tile, disabled && styles.disabled]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size={24} color={colors.onPrimaryContainer} />
      ) : (
        <Icon name={icon} color="onPrimaryContainer" />
      )}
      <AppText variant="strong" color="onPrimaryContainer" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
  disabled: { opacity: 0.45 },
}));
