import type { Project } from '@finish-tally/core/schemas/project';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/basics/Pill';
import { SegmentBar } from '../../../components/basics/SegmentBar';
import type { Tone } from '../../../constants/theme';

const LOW_MARGIN_PCT = 15;

function getMarginTone(marginPct: number): Tone {
  if (marginPct < 0) return 'error';
  return marginPct < LOW_MARGIN_PCT ? 'warning' : 'success';
}

export function MarginPill({ project: { marginPct }, isLarge }: { project: Project; isLarge?: boolean }): ReactElement {
  const { t } = useTranslation();
  if (marginPct === null) return <Pill label="—" isLarge={isLarge} />;
  const percent = `${Math.round(marginPct)}%`;
  return (
    <Pill
      tone={getMarginTone(marginPct)}
      label={isLarge ? percent : t('projects.marginPercent', { percent })}
      isLarge={isLarge}
    />
  );
}

/** Labor, materials and margin as shares of the contract. */
export function CostBar({ project, height }: { project: Project; height?: number }): ReactElement | null {
  if (project.contractValueCents === 0) return null;
  return (
    <SegmentBar
      height={height}
      segments={[
        { value: project.laborCostCents + project.laborBurdenCents, color: 'primary' },
        { value: project.materialsCostCents, color: 'materials' },
        { value: project.marginCents, color: 'margin' },
      ]}
    />
  );
}
