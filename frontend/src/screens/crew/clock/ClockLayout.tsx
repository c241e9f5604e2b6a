import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, type ScreenProps } from '../../../components/layouts/Screen';
import { ScrollContent } from '../../../components/layouts/ScrollContent';
import { Notice } from '../../../components/states/Notice';
import { RejectedEntries } from '../../../components/states/RejectedEntries';
import { SyncBadge } from '../../../components/states/SyncBadge';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** What every state of the clock shows. */
export function ClockLayout({
  hero,
  footer,
  children,
}: Pick<ScreenProps, 'hero' | 'footer' | 'children'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Screen title={t('sections.clock')} isNarrow accessory={<SyncBadge />} hero={hero} footer={footer}>
      <ScrollContent>
        {!isOnline && (
          <Notice
            tone="warning"
            icon="cloud-off-outline"
            title={t('states.noSignal')}
            message={t('clock.offlineMessage')}
          />
        )}
        <RejectedEntries />
        {children}
      </ScrollContent>
    </Screen>
  );
}
