import { deburr } from 'es-toolkit/string';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { SCREEN_PADDING } from '../../constants/layout';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import type { ChoiceProps } from '../lists/ChoiceChips';
import { ListRow } from '../lists/ListRow';
import { OptionRow } from '../lists/OptionRow';
import { SearchBar } from '../lists/SearchBar';
import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 7;

export interface OptionSheetProps<Value> extends ChoiceProps<Value> {
  onClose: () => void;
  /** Offers to create an option from the typed name. */
  onCreate?: (name: string) => void;
}

function normalizeText(text: string): string {
  return deburr(text).toLowerCase().replace(/\s+/g, ' ').trim();
}

export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
  onCreate,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  const [search, setSearch] = useState('');
  const searchText = normalizeText(search);
  const matches = options.filter((option) =>
    normalizeText(`${option.label} ${option.description ?? ''}`).includes(searchText),
  );
  const isNewName = searchText !== '' && !options.some((option) => normalizeText(option.label) === searchText);

  function selectOption(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  function createOption(): void {
    onClose();
    onCreate?.(search.trim());
  }

  function submitSearch(): void {
    const [firstMatch] = matches;
    if (firstMatch && matches.length === 1) selectOption(firstMatch.value);
    else if (!firstMatch && onCreate && isNewName) createOption();
  }

  return (
    <Sheet title={label} onClose={onClose} hasOwnScroll>
      {(onCreate || options.length > MAX_OPTIONS_WITHOUT_SEARCH) && (
        <View style={styles.inset}>
          <SearchBar
            label={t(onCreate ? 'forms.searchOrAdd' : 'common.search')}
            value={search}
            onChange={setSearch}
            autoFocus={isDesktop || options.length === 0}
            onSubmitEditing={submitSearch}
          />
        </View>
      )}
      {onCreate && isNewName && (
        <ListRow
          leading={<Icon name="plus-circle" size={28} color="primary" />}
          title={t('forms.addNamed', { name: search.trim() })}
          trailing={null}
          onPress={createOption}
        />
      )}
      {matches.length === 0 && !onCreate && (
        <AppText color="mutedText" align="center" style={styles.inset}>
          {t('states.noMatches')}
        </AppText>
      )}
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <OptionRow
            label={item.label}
            description={item.description}
            isSelected={item.value === value}
            onPress={() => selectOption(item.value)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
  list: { paddingBottom: 12 },
});
