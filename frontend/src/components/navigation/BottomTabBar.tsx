import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OFFICE_TABS, SECTION_ICONS, WORKER_TABS } from '../../constants/sections';
import { useSession } from '../../contexts/SessionContext';
import { createThemedStyles } from '../../hooks/useColors';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';

export function BottomTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isOffice } = useSession();
  if (useIsDesktop()) return null;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {(isOffice ? OFFICE_TABS : WORKER_TABS).map((section) => {
        const isSelected = state.routes[state.index]?.name === section;
        return (
          <Touchable
            key={section}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(section)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={SECTION_ICONS[section]} color={isSelected ? 'onPrimaryContainer' : 'mutedText'} />
            </View>
            <AppText
              variant={isSelected ? 'label' : 'caption'}
              color={isSelected ? 'text' : 'mutedText'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {t(`sections.${section}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  indicator: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  label: { fontSize: 12, lineHeight: 16 },
}));
