import type { Project } from '@finish-tally/core/schemas/project';
import { Screen } from '@finish-tally/frontend/src/components/layouts/Screen';
import { ScrollContent } from '@finish-tally/frontend/src/components/layouts/ScrollContent';
import { EmptyState } from '@finish-tally/frontend/src/components/states/EmptyState';
import { useAppNavigation } from '@finish-tally/frontend/src/hooks/useAppNavigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function ContractRequiredScreen({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openProjectForm = (): void => navigation.navigate('EditProject', { projectId: project.id });
  return (
    <Screen title={project.name} isNarrow>
      <ScrollContent>
        <EmptyState
          icon="file-sign"
          title={t('projects.noContract')}
          message={t('errors.contract_required')}
          action={{ label: t('projects.edit'), onPress: openProjectForm }}
        />
      </ScrollContent>
    </Screen>
  );
}
