import { formatInitials } from '@finish-tally/core/formatting';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useColors';
import { AppText } from './AppText';

export function Avatar({ name }: { name: string }): ReactElement {
  return (
    <View aria-hidden style={useStyles().avatar}>
      <AppText variant="label" color="onPrimaryContainer" maxFontSizeMultiplier={1.2}>
        {formatInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: colors.primaryContainer,
  },
}));
