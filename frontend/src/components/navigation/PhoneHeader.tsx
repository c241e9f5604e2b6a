import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_RADIUS, SCREEN_PADDING } from '../../constants/layout';
import { useOpenPath } from '../../hooks/useAppNavigation';
import { useBadgeCounts } from '../../hooks/useBadgeCounts';
import { createThemedStyles } from '../../hooks/useColors';
import { AppText } from '../basics/AppText';
import { IconButton } from '../basics/IconButton';
import { Column, Row } from '../layouts/Stack';
import type { HeaderProps } from './HeaderProps';
import { OverflowMenu } from './OverflowMenu';

function MenuButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const badgeCounts = useBadgeCounts();
  return (
    <IconButton
      icon="menu"
      color="onHeader"
      label={t('navigation.openMenu')}
      badgeCount={badgeCounts.notifications}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}

export function PhoneHeader({ title, hero, menuItems = [], accessory, isSection }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const openPath = useOpenPath();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.header, hero ? styles.rounded : null, { paddingTop: top }]}>
      <Row gap={4} style={styles.bar}>
        {isSection ? (
          <MenuButton />
        ) : (
          <IconButton icon="arrow-left" color="onHeader" label={t('common.back')} onPress={() => navigation.goBack()} />
        )}
        <AppText role="heading" variant="title" color="onHeader" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {accessory}
        {menuItems.length > 0 && <OverflowMenu items={menuItems} color="onHeader" />}
        {isSection && (
          <IconButton
            icon="account-circle-outline"
            color="onHeader"
            label={t('navigation.profile')}
            onPress={() => openPath('/profile')}
          />
        )}
      </Row>
      {hero ? (
        <Column gap={8} style={styles.hero}>
          {hero}
        </Column>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { backgroundColor: colors.header },
  rounded: { borderBottomLeftRadius: HEADER_RADIUS, borderBottomRightRadius: HEADER_RADIUS },
  bar: { minHeight: 56, paddingHorizontal: 4 },
  title: { flex: 1, marginVertical: 8 },
  hero: { paddingHorizontal: SCREEN_PADDING + 4, paddingBottom: 20 },
}));
