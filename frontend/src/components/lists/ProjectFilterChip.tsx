import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProjectOptions } from '../../hooks/useOptions';
import type { ChoiceProps } from './ChoiceChips';
import { FilterChip } from './FilterChip';

export function ProjectFilterChip(props: Pick<ChoiceProps<string | undefined>, 'value' | 'onChange'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FilterChip
      label={t('common.project')}
      allLabel={t('common.allProjects')}
      options={useProjectOptions()}
      {...props}
    />
  );
}
