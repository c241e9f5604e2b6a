import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OFFICE_MENU, SECTION_ICONS, WORKER_MENU, type SectionName } from '../../constants/sections';
import { useSession } from '../../contexts/SessionContext';
import { useBadgeCounts } from '../../hooks/useBadgeCounts';
import { AppText } from '../basics/AppText';
import { Logo } from '../basics/Logo';
import { Column, Row } from '../layouts/Stack';
import { DrawerItem } from './DrawerItem';
import { useOpenSection } from './useOpenSection';

interface DrawerMenuProps extends Pick<DrawerContentComponentProps, 'navigation'> {
  /** The sections that this entry point has for the user's role. */
  availableSections: SectionName[];
  activeSection: string;
}

export function DrawerMenu({ navigation, availableSections, activeSection }: DrawerMenuProps): ReactElement {
  const { t } = useTranslation();
  const { isOffice, company } = useSession();
  const insets = useSafeAreaInsets();
  const openSection = useOpenSection();
  const badgeCounts = useBadgeCounts();

  function selectSection(section: SectionName): void {
    navigation.closeDrawer();
    openSection(section);
  }

  return (
    <ScrollView
      role="navigation"
      style={{ marginTop: insets.top }}
      contentContainerStyle={[styles.menu, { paddingBottom: insets.bottom + 12 }]}
    >
      <Row style={styles.brand}>
        <Logo size={36} />
        <Column fill gap={0}>
          <AppText role="heading" aria-level={2} variant="figure" color="onHeader">
            Finish Tally
          </AppText>
          <AppText variant="caption" color="onHeader" numberOfLines={1}>
            {company.name}
          </AppText>
        </Column>
      </Row>
      {(isOffice ? OFFICE_MENU : WORKER_MENU).map(({ title, sections }) => (
        <View key={sections[0]}>
          {title && (
            <AppText variant="label" color="onHeader" style={styles.groupTitle}>
              {t(`navigation.${title}`)}
            </AppText>
          )}
          {sections
            .filter((section) => availableSections.includes(section))
            .map((section) => (
              <DrawerItem
                key={section}
                label={t(`sections.${section}`)}
                icon={SECTION_ICONS[section]}
                badgeCount={badgeCounts[section]}
                isActive={section === activeSection}
                onPress={() => selectSection(section)}
              />
            ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { gap: 12, padding: 12 },
  brand: { paddingHorizontal: 10, paddingTop: 4 },
  groupTitle: { paddingHorizontal: 14, paddingBottom: 2 },
});
