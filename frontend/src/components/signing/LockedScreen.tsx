import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Screen } from '../layouts/Screen';
import { ScrollContent } from '../layouts/ScrollContent';
import { EmptyState } from '../states/EmptyState';

/** Replaces the editor of a signed or approved document. */
export function LockedScreen({ title, projectId }: { title: string; projectId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen isNarrow title={title}>
      <ScrollContent>
        <EmptyState
          icon="lock-outline"
          title={t('signing.lockedTitle')}
          message={t('signing.lockedMessage')}
          action={{ label: t('changeOrders.new'), onPress: () => navigation.replace('NewChangeOrder', { projectId }) }}
        />
      </ScrollContent>
    </Screen>
  );
}
