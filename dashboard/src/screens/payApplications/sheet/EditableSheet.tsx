import { calculateWorkForPercentage, isRowInRange } from '@finish-tally/core/billing/payApplicationFigures';
import type { ContinuationRow } from '@finish-tally/core/schemas/payApplication';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { toProgress, type TypedProgress } from '../applicationFormValues';
import { CellInput, type CellValueProps } from './CellInput';
import { ContinuationSheet } from './ContinuationSheet';
import type { SheetField } from './sheetColumns';

interface EditableSheetProps {
  rows: ContinuationRow[];
  /** By row id. Unlike `rows`, it holds NaN where the typed text is not a number. */
  progress: Record<string, TypedProgress>;
  onChange: (progress: TypedProgress) => void;
}

export function EditableSheet({ rows, progress, onChange }: EditableSheetProps): ReactElement {
  const { t } = useTranslation();
  const inputsRef = useRef(new Map<string, TextInput | null>());

  function getValueProps(row: ContinuationRow, field: SheetField): CellValueProps | null {
    const typed = progress[row.rowId] ?? toProgress(row);
    if (field === 'currentWorkCents' || field === 'storedMaterialsCents') {
      return { kind: 'money', value: typed[field], onChange: (cents) => onChange({ ...typed, [field]: cents ?? 0 }) };
    }
    if (field !== 'completedPct' || row.completedPct === null) return null;

    function getWorkCents(percentage: number | null): number {
      if (percentage === null) return 0;
      return Number.isNaN(percentage) ? NaN : calculateWorkForPercentage(row, percentage);
    }
    return {
      kind: 'percentage',
      value: Number.isNaN(typed.currentWorkCents) ? NaN : row.completedPct,
      onChange: (percentage) => onChange({ ...typed, currentWorkCents: getWorkCents(percentage) }),
    };
  }

  function renderInput(row: ContinuationRow, rowIndex: number, field: SheetField): ReactElement | null {
    const valueProps = getValueProps(row, field);
    if (!valueProps) return null;
    return (
      <CellInput
        {...valueProps}
        ref={(input) => void inputsRef.current.set(`${field} ${rowIndex}`, input)}
        label={`${t(`payApplications.columns.${field}`)}: ${row.description}`}
        isOutOfRange={!isRowInRange(row)}
        onMoveFocus={(rowOffset) => inputsRef.current.get(`${field} ${rowIndex + rowOffset}`)?.focus()}
      />
    );
  }

  return <ContinuationSheet rows={rows} renderInput={renderInput} />;
}
