import { MINUTE_MS, toEpochMs } from '@finish-tally/core/calendar';
import { payRateHistorySchema, type PayRateHistory } from '@finish-tally/core/schemas/payRate';
import { userSchema, type User } from '@finish-tally/core/schemas/user';
import { useApiQuery, type QueryState } from '../../../hooks/useApiQuery';
import { useTimeValue } from '../../../hooks/useTime';

export function useUser(userId: string): QueryState<User> {
  return useApiQuery(`/users/${userId}`, userSchema);
}

export function usePayRateHistory(userId: string): QueryState<PayRateHistory> {
  return useApiQuery(`/users/${userId}/pay-rates`, payRateHistorySchema);
}

export function useIsInviteExpired({ inviteExpiresAt }: User): boolean {
  return useTimeValue((nowMs) => inviteExpiresAt !== null && toEpochMs(inviteExpiresAt) <= nowMs, MINUTE_MS);
}
