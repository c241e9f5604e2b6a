import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../hooks/useApiQuery';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from './Notice';

/** Gives the age of cached data that could not be refreshed. */
export function StaleDataNotice({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  if (query.dataUpdatedAt === 0 || (isOnline && !query.error)) return null;

  const message = t('states.lastUpdated', { time: format.dateTime(query.dataUpdatedAt) });
  if (!isOnline)
    return <Notice tone="warning" icon="cloud-off-outline" title={t('states.noSignal')} message={message} />;
  const retry = { label: t('common.retry'), onPress: () => void query.refetch() };
  return <Notice tone="warning" title={getErrorMessage(query.error)} message={message} actions={[retry]} />;
}
