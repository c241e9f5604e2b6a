import { projectPageSchema, projectStatusSchema } from '@finish-tally/core/schemas/project';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layouts/Card';
import { Screen } from '../../../components/layouts/Screen';
import { ChoiceChips } from '../../../components/lists/ChoiceChips';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { ResponsiveList } from '../../../components/lists/ResponsiveList';
import { SearchBar } from '../../../components/lists/SearchBar';
import { EmptyState } from '../../../components/states/EmptyState';
import { LIVE_REFETCH_INTERVAL_MS, usePagedQuery } from '../../../hooks/useApiQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRouteParam } from '../../../hooks/useRouteParam';
import { ProjectCard } from './ProjectCard';
import { useProjectColumns } from './useProjectColumns';

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const columns = useProjectColumns();
  const [status = 'active', setStatus] = useRouteParam('status', projectStatusSchema);
  const [search, setSearch] = useState('');
  const query = usePagedQuery('/projects', projectPageSchema, {
    params: { status, search: search.trim() },
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
  const isSearching = search.trim() !== '';
  const hasOnlyBuiltInProject = !isSearching && query.data?.activeCount === 1 && query.data.items[0]?.isBuiltIn;

  const statusOptions = [
    { value: 'active', label: `${t('projects.activeFilter')} ${query.data?.activeCount ?? ''}` },
    { value: 'closed', label: `${t('projects.closedFilter')} ${query.data?.closedCount ?? ''}` },
  ] as const;
  const header = (
    <>
      <ListToolbar searchBar={<SearchBar label={t('projects.search')} value={search} onChange={setSearch} />}>
        <ChoiceChips label={t('common.status')} options={[...statusOptions]} value={status} onChange={setStatus} />
      </ListToolbar>
      {hasOnlyBuiltInProject && (
        <Card>
          <EmptyState icon="format-paint" title={t('projects.emptyTitle')} message={t('projects.emptyMessage')} />
        </Card>
      )}
    </>
  );

  return (
    <Screen
      title={t('sections.projects')}
      action={{ label: t('projects.newProject'), icon: 'plus', onPress: () => navigation.navigate('NewProject') }}
    >
      <ResponsiveList
        query={query}
        header={header}
        hasCards
        renderItem={(project, onPress) => <ProjectCard project={project} onPress={onPress} />}
        columns={columns}
        onPressItem={({ id }) => navigation.navigate('Project', { projectId: id })}
        isFiltered={isSearching}
        emptyState={{
          icon: 'archive-outline',
          title: t('projects.noClosedTitle'),
          message: t('projects.noClosedMessage'),
        }}
      />
    </Screen>
  );
}
