import { formatMoney } from '@finish-tally/core/formatting';
import type { Project } from '@finish-tally/core/schemas/project';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '../../../components/basics/Figure';
import { Row } from '../../../components/layouts/Stack';
import { MarginPill } from './projectFigures';

export function ProjectHero({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const marginLabel = t(project.status === 'closed' ? 'projects.finalMargin' : 'projects.marginSoFar');
  return (
    <Row wrap gap={4}>
      {project.marginPct === null ? (
        <Figure isLarge isOnHeader label={t('projects.costSoFar')} value={formatMoney(project.totalCostCents)} />
      ) : (
        <Figure isLarge isOnHeader label={marginLabel} value={formatMoney(project.marginCents)} />
      )}
      <MarginPill project={project} isLarge />
    </Row>
  );
}
