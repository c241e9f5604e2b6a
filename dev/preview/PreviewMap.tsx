import { AppText } from '@finish-tally/frontend/src/components/basics/AppText';
import { Icon } from '@finish-tally/frontend/src/components/basics/Icon';
import { Column } from '@finish-tally/frontend/src/components/layouts/Stack';
import { useColors } from '@finish-tally/frontend/src/hooks/useColors';
import type { PointMapProps } from '@finish-tally/frontend/src/services/deviceInterfaces';
import type { ReactElement } from 'react';

export function PreviewMap({ style }: PointMapProps): ReactElement {
  return (
    <Column align="center" justify="center" gap={4} style={[style, { backgroundColor: useColors().primaryContainer }]}>
      <Icon name="map-marker-radius" size={48} color="primary" />
      <AppText variant="secondary" color="onPrimaryContainer">
        A phone shows its map here
      </AppText>
    </Column>
  );
}
