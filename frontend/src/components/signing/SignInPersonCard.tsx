import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { useSession } from '../../contexts/SessionContext';
import { useAction } from '../../hooks/useAction';
import { AppText } from '../basics/AppText';
import { Button } from '../basics/Button';
import { Card } from '../layouts/Card';
import { Column, Row } from '../layouts/Stack';
import { QrCode } from './QrCode';

export function SignInPersonCard({ publicToken }: { publicToken: string }): ReactElement {
  const { t } = useTranslation();
  const url = `${useSession().publicUrl}/p/${publicToken}`;
  const openPage = useAction(() => Linking.openURL(url));
  return (
    <Card>
      <Row wrap justify="center">
        <Column gap={4} style={styles.text}>
          <AppText role="heading" aria-level={2} variant="strong">
            {t('signing.qrTitle')}
          </AppText>
          <AppText variant="secondary">{t('signing.qrMessage')}</AppText>
        </Column>
        <QrCode text={url} label={t('signing.qrLabel')} />
      </Row>
      <Button variant="tonal" icon="draw" label={t('signing.signHere')} onPress={openPage.run} />
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1, flexBasis: 128 } });
