import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useColors';
import { Card } from '../layouts/Card';
import { Column, Row } from '../layouts/Stack';

const CARD_OPACITIES = [1, 0.8, 0.6, 0.4];

/** The placeholder of a column of cards while it loads. */
export function Skeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('states.loading')}>
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          <Row>
            <View style={[styles.shape, styles.leading]} />
            <Column fill gap={8}>
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.subtitle]} />
            </Column>
            <View style={[styles.shape, styles.value]} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shape: { height: 14, borderRadius: 12, backgroundColor: colors.divider },
  leading: { width: 40, height: 40 },
  title: { width: '70%' },
  subtitle: { width: '45%', height: 10 },
  value: { width: 56 },
}));
