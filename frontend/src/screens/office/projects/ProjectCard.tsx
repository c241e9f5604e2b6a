import { formatWholeDollars } from '@finish-tally/core/formatting';
import type { Project } from '@finish-tally/core/schemas/project';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/basics/AppText';
import { Card } from '../../../components/layouts/Card';
import { Column, Row } from '../../../components/layouts/Stack';
import { CostBar, MarginPill } from './projectFigures';

export function ProjectName({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const subtitle = project.isBuiltIn ? t('projects.notOnJob') : (project.clientName ?? project.address);
  return (
    <>
      <AppText variant="strong">{project.name}</AppText>
      {subtitle !== null && <AppText variant="secondary">{subtitle}</AppText>}
      {project.unpricedMs > 0 && (
        <AppText variant="label" color="warning">
          {t('projects.hasUnpricedHours')}
        </AppText>
      )}
    </>
  );
}

export function ProjectCard({ project, onPress }: { project: Project; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const contract = formatWholeDollars(project.contractValueCents);
  return (
    <Card onPress={onPress}>
      <Row gap={8}>
        <Column fill gap={0}>
          <ProjectName project={project} />
        </Column>
        <MarginPill project={project} />
      </Row>
      <Column gap={8}>
        <CostBar project={project} />
        <Row wrap gap={4} justify="space-between">
          <AppText variant="secondary">
            {t('projects.spentAmount', { amount: formatWholeDollars(project.totalCostCents) })}
          </AppText>
          <AppText variant="secondary">
            {project.contractValueCents === 0
              ? t('projects.noContract')
              : t('projects.ofContract', { amount: contract })}
          </AppText>
        </Row>
      </Column>
    </Card>
  );
}
