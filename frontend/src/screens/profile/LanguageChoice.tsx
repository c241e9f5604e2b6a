import type { Language } from '@finish-tally/core/formatting';
import { profileSchema } from '@finish-tally/core/schemas/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fieldset } from '../../components/forms/Fieldset';
import { ChoiceChips } from '../../components/lists/ChoiceChips';
import { LANGUAGE_OPTIONS } from '../../constants/languages';
import { useServices } from '../../contexts/AppContext';
import { useSession } from '../../contexts/SessionContext';
import { useAction } from '../../hooks/useAction';

/** The server keeps the language for notifications and emails, and the device keeps it for the sign-in screen. */
export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const { api, user, synchronize } = useSession();
  const changeLanguage = useAction(async (language: Language) => {
    await api.patch('/me', profileSchema, { language });
    preferences.updatePreferences({ language });
    await synchronize();
  });
  return (
    <Fieldset title={t('profile.language')} description={t('profile.languageHint')}>
      <ChoiceChips
        label={t('profile.language')}
        options={LANGUAGE_OPTIONS}
        value={user.language}
        onChange={changeLanguage.run}
      />
    </Fieldset>
  );
}
