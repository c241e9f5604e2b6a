import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserOptions } from '../../hooks/useOptions';
import type { ChoiceProps } from './ChoiceChips';
import { FilterChip } from './FilterChip';

/** For the office only. */
export function WorkerFilterChip(props: Pick<ChoiceProps<string | undefined>, 'value' | 'onChange'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FilterChip label={t('common.worker')} allLabel={t('common.everyone')} options={useUserOptions()} {...props} />
  );
}
