import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../api/types';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { listNoteSuggestions } from '../../domain/noteSuggestions';
import { useFloor } from '../../hooks/floor';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { TextField } from '../ui/TextField';

interface NoteFieldProps {
  item: MenuItem | undefined;
  note: string;
  onChange(note: string): void;
}

export function NoteField({ item, note, onChange }: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const suggestions = useFloor((floor) => (item ? listNoteSuggestions(floor, item) : []));
  return (
    <>
      <TextField
        label={t('orders.note.label')}
        isLabelInside
        isWrapping
        icon="create-outline"
        suffix={`${note.length}/${MAX_NOTE_LENGTH}`}
        maxLength={MAX_NOTE_LENGTH}
        enterKeyHint="done"
        value={note}
        onChangeText={onChange}
      />
      {suggestions.length > 0 && (
        <Row isWrapping>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === note}
              onPress={() => onChange(suggestion === note ? '' : suggestion)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
