import type { ReactElement } from 'react';
import { AppText } from './AppText';
import type { Command } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { CARD_RADIUS } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useColors';

export function ActionTile({ label, icon, disabled, onPress }: Command & { icon: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, disabled && styles.disabled]}
    >
      <Icon name={icon} color="onPrimaryContainer" />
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
