import { MAX_NAME_LENGTH } from '@finish-tally/core/schemas/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FONT_FAMILIES } from '../../constants/fonts';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { createThemedStyles, useColors } from '../../hooks/useColors';
import { Icon } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';

interface SearchBarProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchBar({ label, value, onChange, ...props }: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <TextInput
        {...props}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().mutedText}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="magnify" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton icon="close" label={t('common.clear')} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { justifyContent: 'center' },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: MIN_TOUCH_SIZE,
    paddingRight: 40,
    borderWidth: 1,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    outlineColor: colors.primary,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
  icon: { position: 'absolute', left: 16, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
