import { formatDate, formatLocalTime } from '@finish-tally/core/formatting';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Button } from '../../components/basics/Button';
import { PickerInput } from '../../components/forms/PickerInput';
import { Sheet } from '../../components/modals/Sheet';
import { getLanguage } from '../../locales/createI18n';
import type { DateTimeInputProps } from '../deviceInterfaces';

// The pickers work in the device's zone, so a value goes in and comes out as local fields and never passes through UTC.
const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function toPickerDate({ mode, value }: DateTimeInputProps): Date {
  const text = value || lightFormat(new Date(), VALUE_FORMATS[mode]);
  // Noon exists on every date, and every time exists on January 15.
  return new Date(mode === 'date' ? `${text}T12:00:00` : `2020-01-15T${text}:00`);
}

/** A dialog on Android, and a sheet on iOS. */
export function NativeDateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, label, value, onChange, hasError, isClearable } = props;
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const [sheetDate, setSheetDate] = useState<Date | null>(null);
  const language = getLanguage(i18n);

  function commitDate(date: Date): void {
    setSheetDate(null);
    onChange(lightFormat(date, VALUE_FORMATS[mode]));
  }

  function openPicker(): void {
    if (Platform.OS === 'ios') return setSheetDate(toPickerDate(props));
    DateTimePickerAndroid.open({ mode, value: toPickerDate(props), onValueChange: (_event, date) => commitDate(date) });
  }

  const text = value && (mode === 'date' ? formatDate(value, language, 'withYear') : formatLocalTime(value));
  return (
    <>
      <PickerInput
        label={label}
        text={text}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        hasError={hasError}
        onPress={openPicker}
        onClear={isClearable && value ? () => onChange('') : undefined}
      />
      {sheetDate && (
        <Sheet title={label} onClose={() => setSheetDate(null)}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={sheetDate}
            locale={`${language}-US`}
            themeVariant={theme.dark ? 'dark' : 'light'}
            accentColor={theme.colors.primary}
            style={styles.picker}
            onValueChange={(_event, date) => setSheetDate(date)}
          />
          <Button label={t('common.done')} onPress={() => commitDate(sheetDate)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
