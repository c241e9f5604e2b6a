import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layouts/Screen';
import { ScrollContent } from '../../../../components/layouts/ScrollContent';
import { EmptyState } from '../../../../components/states/EmptyState';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';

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
