import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../../components/states/Notice';
import { useServices } from '../../../contexts/AppContext';
import { useSession } from '../../../contexts/SessionContext';

export function LocationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const { status } = useStore(useSession().clock.locationStore);
  if (status !== 'denied' && status !== 'servicesOff') return null;

  const actions =
    openSettings && status === 'denied'
      ? [{ label: t('common.openSettings'), onPress: () => void openSettings() }]
      : [];
  return (
    <Notice tone="warning" icon="map-marker-off-outline" message={t(`clock.location.${status}`)} actions={actions} />
  );
}
