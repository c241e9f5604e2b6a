import { formatNumber } from '@finish-tally/core/formatting';
import type { CompanySettings } from '@finish-tally/core/schemas/companySettings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layouts/Card';
import { ResponsiveColumns } from '../../../components/layouts/ResponsiveColumns';
import { Screen } from '../../../components/layouts/Screen';
import { Section } from '../../../components/layouts/Section';
import { DetailRow } from '../../../components/lists/DetailRow';
import { Notice } from '../../../components/states/Notice';
import { QueryContent } from '../../../components/states/QueryContent';
import { useSession } from '../../../contexts/SessionContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { LetterheadCard } from './LetterheadCard';
import { useCompanySettings } from './useCompanySettings';
import { usePayRuleOptions } from './usePayRuleOptions';

function PayRulesCard({ settings }: { settings: CompanySettings }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { getTimeZoneLabel, getWeekdayLabel } = usePayRuleOptions(settings.timeZone);
  const overtime = { multiplier: formatNumber(settings.otMultiplier), hours: formatNumber(settings.otThresholdHours) };
  return (
    <Card>
      <DetailRow label={t('settings.timeZone')} value={getTimeZoneLabel(settings.timeZone)} />
      <DetailRow label={t('settings.weekStart')} value={getWeekdayLabel(settings.weekStart)} />
      <DetailRow label={t('settings.overtimeRule')} value={t(`settings.rules.${settings.overtimeRule}.name`)} />
      <DetailRow label={t('common.overtime')} value={t('settings.overtimeSummary', overtime)} />
      <DetailRow label={t('projects.laborBurden')} value={`${formatNumber(settings.laborBurdenPct)}%`} />
      {settings.overtimeStartsOn !== null && (
        <Notice
          tone="info"
          message={t('settings.overtimeStartsOn', { date: format.date(settings.overtimeStartsOn) })}
        />
      )}
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isReadOnly: disabled } = useSession();
  return (
    <Screen title={t('sections.settings')}>
      <QueryContent query={useCompanySettings()}>
        {(settings) => (
          <ResponsiveColumns>
            <Section
              title={t('settings.company')}
              action={{
                label: t('settings.editDetails'),
                disabled,
                onPress: () => navigation.navigate('CompanyDetails'),
              }}
            >
              <LetterheadCard settings={settings} />
            </Section>
            <Section
              title={t('settings.payRules')}
              action={{ label: t('settings.editRules'), disabled, onPress: () => navigation.navigate('PayRules') }}
            >
              <PayRulesCard settings={settings} />
            </Section>
          </ResponsiveColumns>
        )}
      </QueryContent>
    </Screen>
  );
}
