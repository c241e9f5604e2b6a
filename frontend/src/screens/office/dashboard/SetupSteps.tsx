import type { Dashboard } from '@finish-tally/core/schemas/dashboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/basics/IconTile';
import { RowCard } from '../../../components/layouts/Card';
import { Section } from '../../../components/layouts/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { useOpenPath } from '../../../hooks/useAppNavigation';

/** Leads a new company to its first clock-in. */
export function SetupSteps({ dashboard: { hasWorkers, hasProjects } }: { dashboard: Dashboard }): ReactElement | null {
  const { t } = useTranslation();
  const openPath = useOpenPath();
  if (hasWorkers && hasProjects) return null;

  return (
    <Section title={t('dashboard.getStarted')}>
      <RowCard isHighlighted>
        {!hasWorkers && (
          <ListRow
            leading={<IconTile icon="account-plus-outline" />}
            title={t('dashboard.inviteCrew')}
            subtitle={t('dashboard.inviteCrewMessage')}
            onPress={() => openPath('/crew/invite')}
          />
        )}
        {!hasProjects && (
          <ListRow
            leading={<IconTile icon="format-paint" />}
            title={t('projects.emptyTitle')}
            subtitle={t('projects.emptyMessage')}
            onPress={() => openPath('/projects/new')}
          />
        )}
      </RowCard>
    </Section>
  );
}
