import { MAX_NOTE_LENGTH } from '@finish-tally/core/schemas/fields';
import type { ClockEntry } from '@finish-tally/core/schemas/timeEntry';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/basics/Button';
import { IconButton } from '../../../components/basics/IconButton';
import { IconTile } from '../../../components/basics/IconTile';
import { OutlinedInput } from '../../../components/forms/OutlinedInput';
import { RowCard } from '../../../components/layouts/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/modals/Sheet';
import { useSession } from '../../../contexts/SessionContext';
import { useAction } from '../../../hooks/useAction';

export function CurrentJobCard({ entry, address }: { entry: ClockEntry; address?: string | null }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useSession();
  const [isEditing, setIsEditing] = useState(false);
  const [draftNote, setDraftNote] = useState<string | null>(null);
  const saveNote = useAction((note: string) => clock.saveNote(note), { onSuccess: () => setDraftNote(null) });

  // Closing the sheet in any way keeps what was typed.
  function closeEditor(): void {
    setIsEditing(false);
    if (draftNote !== null) saveNote.run(draftNote);
  }

  return (
    <>
      <RowCard>
        <ListRow
          leading={<IconTile icon="format-paint" />}
          title={entry.projectName}
          subtitle={[address, entry.note].filter(Boolean).join('\n')}
          trailing={
            <IconButton
              icon="note-edit-outline"
              color="primary"
              label={t(entry.note ? 'clock.editNote' : 'clock.addNote')}
              onPress={() => setIsEditing(true)}
            />
          }
        />
      </RowCard>
      {isEditing && (
        <Sheet title={t('clock.shiftNote')} onClose={closeEditor}>
          <OutlinedInput
            label={t('common.note')}
            multiline
            autoFocus
            maxLength={MAX_NOTE_LENGTH}
            value={draftNote ?? entry.note ?? ''}
            onChangeText={setDraftNote}
          />
          <Button label={t('common.done')} onPress={closeEditor} />
        </Sheet>
      )}
    </>
  );
}
