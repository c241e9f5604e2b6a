import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Fieldset } from '../../components/forms/Fieldset';
import { ChoiceChips } from '../../components/lists/ChoiceChips';
import { useServices } from '../../contexts/AppContext';
import type { Preferences } from '../../services/PreferencesService';

const THEMES: Preferences['theme'][] = ['system', 'light', 'dark'];

export function ThemeChoice(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices();
  return (
    <Fieldset title={t('profile.theme')}>
      <ChoiceChips
        label={t('profile.theme')}
        options={THEMES.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
        value={useStore(preferences.store, (state) => state.theme)}
        onChange={(theme) => preferences.updatePreferences({ theme })}
      />
    </Fieldset>
  );
}
