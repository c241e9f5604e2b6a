import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../basics/AppText';
import { Button, type Command } from '../basics/Button';
import { IconTile, type IconTileProps } from '../basics/IconTile';
import { Column } from '../layouts/Stack';

export interface EmptyStateProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  title: string;
  message: string;
  action?: Command;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Column align="center" gap={16} style={styles.container}>
      <IconTile icon={icon} tone={tone} isLarge />
      <Column gap={4}>
        <AppText role="heading" aria-level={2} variant="title" align="center">
          {title}
        </AppText>
        <AppText color="mutedText" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button variant="tonal" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', width: '100%', maxWidth: 400, paddingHorizontal: 16, paddingVertical: 32 },
});
