import { formatMoney } from '@finish-tally/core/formatting';
import type { Project } from '@finish-tally/core/schemas/project';
import { useTranslation } from 'react-i18next';
import type { TableColumn } from '../../../components/lists/Table';
import { ProjectName } from './ProjectCard';
import { CostBar, MarginPill } from './projectFigures';

export function useProjectColumns(): TableColumn<Project>[] {
  const { t } = useTranslation();
  return [
    { title: t('common.project'), flex: 2, renderCell: (project) => <ProjectName project={project} /> },
    { title: t('projects.costShare'), flex: 1.4, renderCell: (project) => <CostBar project={project} /> },
    {
      title: t('projects.contract'),
      align: 'right',
      isStrong: true,
      renderCell: ({ contractValueCents }) => (contractValueCents === 0 ? '—' : formatMoney(contractValueCents)),
    },
    {
      title: t('projects.labor'),
      align: 'right',
      renderCell: (project) => formatMoney(project.laborCostCents + project.laborBurdenCents),
    },
    {
      title: t('projects.materials'),
      align: 'right',
      renderCell: (project) => formatMoney(project.materialsCostCents),
    },
    { title: t('projects.margin'), align: 'right', renderCell: (project) => <MarginPill project={project} /> },
  ];
}
