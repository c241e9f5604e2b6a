import {
  inviteRedemptionInputSchema,
  MIN_PASSWORD_LENGTH,
  type InviteRedemptionInput,
} from '@finish-tally/core/schemas/auth';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/basics/AppText';
import { Button } from '../../components/basics/Button';
import { TextField } from '../../components/forms/TextField';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { useServices } from '../../contexts/AppContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getLanguage } from '../../locales/createI18n';
import type { AuthParams } from '../../navigation/SignedOutNavigator';
import { AuthLayout } from './AuthLayout';
import { useAuthSubmission } from './useAuthSubmission';

export function RedeemInviteScreen({
  navigation,
  route,
}: NativeStackScreenProps<AuthParams, 'RedeemInvite'>): ReactElement {
  const { t, i18n } = useTranslation();
  const { auth } = useServices();
  const form = useSchemaForm(inviteRedemptionInputSchema, {
    inviteCode: route.params?.inviteCode ?? '',
    password: '',
    language: getLanguage(i18n),
  });
  const { submitForm, isSubmitting, error } = useAuthSubmission(form, (input: InviteRedemptionInput) =>
    auth.redeemInvite(input),
  );

  return (
    <AuthLayout
      footer={<Button variant="tonal" label={t('auth.havePassword')} onPress={() => navigation.popTo('SignIn')} />}
    >
      <AppText role="heading" aria-level={2} variant="figure">
        {t('auth.joinCrew')}
      </AppText>
      <TextField
        control={form.control}
        name="inviteCode"
        kind="code"
        label={t('auth.inviteCode')}
        hint={t('auth.inviteCodeHint')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('auth.newPassword')}
        hint={t('validation.tooShort', { count: MIN_PASSWORD_LENGTH })}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} />
      <Button label={t('auth.join')} isLoading={isSubmitting} onPress={submitForm} />
    </AuthLayout>
  );
}
