import { formatDateTime, formatMoney, formatTime } from '@finish-tally/core/formatting';
import { errorDetailsSchema } from '@finish-tally/core/schemas/apiError';
import { mapValues } from 'es-toolkit/object';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SessionContext } from '../contexts/SessionContext';
import { getLanguage } from '../locales/createI18n';

const codedErrorSchema = z.object({ code: z.string(), details: errorDetailsSchema });

/** Returns the function that localizes an error: the text at `errors.<code>`, filled from its details. */
export function useErrorMessage(): (error: unknown) => string {
  const { t, i18n } = useTranslation();
  // The sign-in screens have no session, and none of their errors carries a time.
  const timeZone = use(SessionContext)?.company.timeZone ?? 'UTC';

  function formatDetail(value: unknown, name: string): unknown {
    if (typeof value === 'number' && name.endsWith('Cents')) return formatMoney(value);
    if (name === 'clockIn') return formatDateTime(String(value), timeZone, getLanguage(i18n));
    if (name === 'clockOut') return typeof value === 'string' ? formatTime(value, timeZone) : t('common.now');
    return value;
  }

  return (error) => {
    const { data } = codedErrorSchema.safeParse(error);
    if (!data) return t('errors.unknown');
    return t(`errors.${data.code}`, {
      replace: mapValues(data.details, formatDetail),
      defaultValue: t('errors.unknown'),
    });
  };
}
