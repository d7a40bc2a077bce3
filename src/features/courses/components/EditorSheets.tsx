import type { ReactElement } from 'react';

import type { CourseDraft } from '@/domain/courseDraft';

import type { CourseEditorState } from '../hooks/useCourseEditor';
import { AddStopSheet } from './AddStopSheet';
import { DatePickerSheet } from './DatePickerSheet';
import { ShareSheet } from './ShareSheet';
import { StopSheet } from './StopSheet';

interface EditorSheetsProps {
  draft: CourseDraft;
  editor: CourseEditorState;
  onStopAdded: () => void;
}

export function EditorSheets({ draft, editor, onStopAdded }: EditorSheetsProps): ReactElement {
  const { sheet, closeSheet } = editor;
  return (
    <>
      <AddStopSheet
        isVisible={sheet.name === 'addStop'}
        originStop={sheet.stop}
        stops={sheet.stops}
        onAdd={(stop) => {
          closeSheet();
          editor.addStop(stop);
          onStopAdded();
        }}
        onClose={closeSheet}
      />
      <DatePickerSheet
        isVisible={sheet.name === 'date'}
        stops={sheet.stops}
        date={draft.date}
        onSelect={(date) => {
          closeSheet();
          editor.setDate(date);
        }}
        onClose={closeSheet}
      />
      <StopSheet
        isVisible={sheet.name === 'stop'}
        stop={sheet.stop}
        stops={sheet.stops}
        date={draft.date}
        onMove={editor.reorderStops}
        onClose={closeSheet}
      />
      <ShareSheet
        isVisible={sheet.name === 'share'}
        courseId={draft.id}
        content={editor.content}
        onClose={closeSheet}
      />
    </>
  );
}
