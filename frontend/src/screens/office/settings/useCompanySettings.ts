import { companySettingsSchema, type CompanySettings } from '@finish-tally/core/schemas/companySettings';
import { useApiQuery, type QueryState } from '../../../hooks/useApiQuery';

export function useCompanySettings(): QueryState<CompanySettings> {
  return useApiQuery('/company', companySettingsSchema);
}
