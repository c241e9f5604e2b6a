import { companySettingsSchema, type CompanySettings } from '@finish-tally/core/schemas/companySettings';
import { compact } from 'es-toolkit/array';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/basics/AppText';
import { Button } from '../../../components/basics/Button';
import { IconTile } from '../../../components/basics/IconTile';
import { Card } from '../../../components/layouts/Card';
import { Column, Row } from '../../../components/layouts/Stack';
import { CONTROL_RADIUS } from '../../../constants/layout';
import { useServices } from '../../../contexts/AppContext';
import { useSession } from '../../../contexts/SessionContext';
import { useAction } from '../../../hooks/useAction';

/** The company as its clients see it on pages, emails and PDFs. */
export function LetterheadCard({
  settings: { name, logoKey, address, phone, licenseNumber },
}: {
  settings: CompanySettings;
}): ReactElement {
  const { t } = useTranslation();
  const { photos } = useServices();
  const { api, isReadOnly } = useSession();
  const contactLines = compact([address, phone, licenseNumber && `${t('settings.licenseNumber')} ${licenseNumber}`]);

  const chooseLogo = useAction(async () => {
    const uri = await photos.pickPhoto();
    if (!uri) return;
    const form = new FormData();
    await photos.appendPhoto(form, 'image', uri);
    await api.uploadForm('/company/logo', companySettingsSchema, form);
  });
  const removeLogo = useAction(() => api.delete('/company/logo'), {
    confirmation: {
      title: t('settings.removeLogoTitle'),
      message: t('settings.removeLogoMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
  });

  return (
    <Card>
      <Row gap={16}>
        {logoKey ? (
          <Image
            accessible
            accessibilityLabel={t('settings.logo')}
            source={api.getImageSource(`/media/${logoKey}`)}
            contentFit="contain"
            style={styles.logo}
          />
        ) : (
          <IconTile icon="image-outline" tone="neutral" isLarge />
        )}
        <Column fill gap={0}>
          <AppText variant="title">{name}</AppText>
          <AppText variant="secondary">{contactLines.join('\n') || t('settings.noDetails')}</AppText>
        </Column>
      </Row>
      <Row wrap gap={8}>
        <Button
          variant="tonal"
          icon="image-plus"
          label={t(logoKey ? 'settings.changeLogo' : 'settings.addLogo')}
          disabled={isReadOnly}
          isLoading={chooseLogo.isPending}
          onPress={chooseLogo.run}
          style={styles.button}
        />
        {logoKey !== null && (
          <Button variant="text" label={t('common.remove')} disabled={isReadOnly} onPress={removeLogo.run} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  logo: { width: 72, height: 72, borderRadius: CONTROL_RADIUS },
  button: { flexGrow: 1 },
});
