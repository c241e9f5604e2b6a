import type { Project } from '@finish-tally/core/schemas/project';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ResponsiveColumns } from '../../../components/layouts/ResponsiveColumns';
import { Screen } from '../../../components/layouts/Screen';
import { Column } from '../../../components/layouts/Stack';
import { ContentList } from '../../../components/lists/ResponsiveList';
import { Tabs } from '../../../components/navigation/Tabs';
import { LoadingScreen } from '../../../components/states/LoadingScreen';
import { UnpricedNotice } from '../../../components/states/UnpricedNotice';
import { useAppNavigation, useRouteParams } from '../../../hooks/useAppNavigation';
import { useProject } from '../../../hooks/useProject';
import { useChangeOrdersTab } from '../changeOrders/useChangeOrdersTab';
import { ProjectBillingCard } from '../invoices/ProjectBillingCard';
import { useInvoicesTab } from '../invoices/useInvoicesTab';
import { useReceiptsTab } from '../receipts/useReceiptsTab';
import { CostChartCard } from './CostChartCard';
import { ProjectCostCard } from './ProjectCostCard';
import { ProjectHero } from './ProjectHero';
import { useEntriesTab } from './useEntriesTab';
import { useProjectMenu } from './useProjectMenu';

function ProjectDetail({ project, activeTab }: { project: Project; activeTab: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const menuItems = useProjectMenu(project);
  const entriesTab = useEntriesTab({ project, activeTab });
  const costTabs = [entriesTab, useReceiptsTab({ project, activeTab })];
  const contractTabs = [useChangeOrdersTab({ project, activeTab }), useInvoicesTab({ project, activeTab })];
  const tabs = project.isBuiltIn ? costTabs : [...costTabs, ...contractTabs];
  const { name, action, content } = tabs.find((tab) => tab.name === activeTab) ?? entriesTab;

  const header = (
    <>
      <UnpricedNotice unpricedMs={project.unpricedMs} />
      <ResponsiveColumns>
        <Column>
          <ProjectCostCard project={project} />
          <ProjectBillingCard project={project} />
        </Column>
        <CostChartCard project={project} />
      </ResponsiveColumns>
      <Tabs
        label={t('common.project')}
        options={tabs.map((tab) => ({ value: tab.name, label: tab.label }))}
        value={name}
        onChange={(tab) => navigation.setParams({ tab })}
      />
      {content.header}
    </>
  );
  return (
    <Screen title={project.name} hero={<ProjectHero project={project} />} action={action} menuItems={menuItems}>
      <ContentList {...content} header={header} />
    </Screen>
  );
}

export function ProjectScreen(): ReactElement {
  const { t } = useTranslation();
  const { projectId, tab = 'entries' } = useRouteParams<'Project'>();
  const query = useProject(projectId);
  return query.data ? (
    <ProjectDetail project={query.data} activeTab={tab} />
  ) : (
    <LoadingScreen title={t('common.project')} query={query} />
  );
}
