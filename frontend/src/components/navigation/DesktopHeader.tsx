import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../basics/AppText';
import { Button } from '../basics/Button';
import { IconButton } from '../basics/IconButton';
import { SummaryCard } from '../layouts/Card';
import { Column, Row } from '../layouts/Stack';
import type { HeaderProps } from './HeaderProps';
import { OverflowMenu } from './OverflowMenu';

export function DesktopHeader({
  title,
  hero,
  action,
  menuItems = [],
  accessory,
  isSection,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  return (
    <Column gap={16} style={[styles.header, { marginTop: top }]}>
      <Row wrap style={styles.bar}>
        <Row gap={4} style={styles.heading}>
          {!isSection && (
            <IconButton icon="arrow-left" color="text" label={t('common.back')} onPress={() => navigation.goBack()} />
          )}
          <AppText role="heading" variant="headline" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
        </Row>
        {accessory}
        {action && <Button {...action} />}
        {menuItems.length > 0 && <OverflowMenu items={menuItems} color="text" />}
      </Row>
      {hero ? <SummaryCard style={styles.hero}>{hero}</SummaryCard> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 24, paddingBottom: 12 },
  bar: { minHeight: 52, alignContent: 'center' },
  heading: { flexGrow: 1, flexBasis: 200 },
  title: { flex: 1 },
  hero: { paddingHorizontal: 24 },
});
