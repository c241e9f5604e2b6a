import { signInInputSchema, type SignInInput } from '@finish-tally/core/schemas/auth';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/basics/AppText';
import { Button } from '../../components/basics/Button';
import { TextField } from '../../components/forms/TextField';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { Notice } from '../../components/states/Notice';
import { useServices } from '../../contexts/AppContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { AuthParams } from '../../navigation/SignedOutNavigator';
import { AuthLayout } from './AuthLayout';
import { useAuthSubmission } from './useAuthSubmission';

export function SignInScreen({ navigation }: NativeStackScreenProps<AuthParams, 'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { auth, serverUrl } = useServices();
  const isExpired = useStore(auth.store, (state) => state.status === 'signedOut' && state.isExpired);
  const form = useSchemaForm(signInInputSchema, { email: '', password: '' });
  const { submitForm, isSubmitting, error } = useAuthSubmission(form, (input: SignInInput) => auth.signIn(input));

  const footer = (
    <>
      <AppText variant="secondary" align="center">
        {t('auth.newToCrew')}
      </AppText>
      <Button
        variant="tonal"
        icon="ticket-confirmation-outline"
        label={t('auth.useInviteCode')}
        onPress={() => navigation.navigate('RedeemInvite')}
      />
    </>
  );
  return (
    <AuthLayout footer={footer}>
      <AppText role="heading" aria-level={2} variant="figure">
        {t('auth.signIn')}
      </AppText>
      {isExpired && <Notice tone="info" message={t('auth.sessionExpired')} />}
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('common.email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        kind="currentPassword"
        label={t('auth.password')}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} />
      <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={submitForm} />
      <Button
        variant="text"
        label={t('auth.forgotPassword')}
        onPress={() => Linking.openURL(`${serverUrl}/forgot-password`)}
      />
    </AuthLayout>
  );
}
