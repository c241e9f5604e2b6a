import { formatInviteCode } from '@finish-tally/core/inviteCode';
import { userSchema, type User } from '@finish-tally/core/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/basics/AppText';
import { Button } from '../../../components/basics/Button';
import { Card } from '../../../components/layouts/Card';
import { Column } from '../../../components/layouts/Stack';
import { useServices } from '../../../contexts/AppContext';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useSession } from '../../../contexts/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useIsInviteExpired } from './useUser';

/** Renders nothing once the invite is redeemed or withdrawn. */
export function InviteCard({ user }: { user: User }): ReactElement | null {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { api, company, publicUrl, isReadOnly } = useSession();
  const { showSnackbar } = useFeedback();
  const format = useFormat();
  const isExpired = useIsInviteExpired(user);
  const { id, name, inviteCode, inviteExpiresAt } = user;

  const share = useAction(
    (code: string) =>
      sharing.shareLink({
        message: t('crew.inviteMessage', { company: company.name, code: formatInviteCode(code) }),
        url: `${publicUrl}/invite/${code}`,
      }),
    { onSuccess: (outcome) => outcome === 'copied' && showSnackbar(t('crew.linkCopied')) },
  );
  const confirmation = {
    title: t('crew.reissueTitle'),
    message: t('crew.reissueMessage'),
    confirmLabel: t('crew.reissue'),
  };
  const reissue = useAction(() => api.post(`/users/${id}/invite`, userSchema), {
    confirmation: isExpired ? undefined : confirmation,
    successMessage: t('crew.wasReissued'),
  });
  if (inviteCode === null || inviteExpiresAt === null) return null;

  return (
    <Card isHighlighted>
      <Column gap={4}>
        <AppText variant="secondary" align="center">
          {t('auth.inviteCode')}
        </AppText>
        <AppText variant="headline" align="center" color={isExpired ? 'error' : 'text'} selectable>
          {isExpired ? t('crew.inviteExpired') : formatInviteCode(inviteCode)}
        </AppText>
        <AppText variant="secondary" align="center">
          {t(isExpired ? 'crew.expiredHint' : 'crew.inviteHint', { name, date: format.instantDate(inviteExpiresAt) })}
        </AppText>
      </Column>
      {!isExpired && (
        <Button
          label={t('crew.shareInvite')}
          icon="share-variant"
          isLoading={share.isPending}
          onPress={() => share.run(inviteCode)}
        />
      )}
      <Button
        variant={isExpired ? 'primary' : 'text'}
        label={t('crew.reissue')}
        disabled={isReadOnly}
        isLoading={reissue.isPending}
        onPress={reissue.run}
      />
    </Card>
  );
}
