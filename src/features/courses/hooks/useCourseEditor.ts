import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CourseContent, insertStop, moveStop, removeStop, type Stop } from '@/domain/course';
import { type CourseDraft, getDraftContent } from '@/domain/courseDraft';
import { type Leg, resolveLegs } from '@/domain/courseLegs';
import type { IsoDate } from '@/domain/koreanTime';
import { useWalkingRoutes } from '@/queries/useWalkingRoutes';
import { updateDraft } from '@/stores/courseStore';
import { hideToast, showToast } from '@/stores/toastStore';

type SheetName = 'addStop' | 'date' | 'share' | 'stop';

/** `stop` and `stops` are fixed at opening, so the sheet does not change while it closes. */
interface SheetState {
  name: SheetName | null;
  stop: Stop;
  stops: Stop[];
}

export interface CourseEditorState {
  legs: Leg[];
  content: CourseContent;
  sheet: SheetState;
  openSheet: (name: Exclude<SheetName, 'stop'>) => void;
  selectStop: (stop: Stop) => void;
  closeSheet: () => void;
  setTitle: (title: string) => void;
  setDate: (date: IsoDate | undefined) => void;
  addStop: (stop: Stop, index?: number) => void;
  removeStopWithUndo: (stop: Stop) => void;
  reorderStops: (fromIndex: number, toIndex: number) => void;
}

export function useCourseEditor(draft: CourseDraft): CourseEditorState {
  const { t } = useTranslation(['courses', 'common']);
  const { id, stops, savedRoutes, initialAnchorStop } = draft;
  const routes = useWalkingRoutes(stops, savedRoutes);
  const legs = useMemo(() => resolveLegs(stops, routes), [stops, routes]);
  const [sheet, setSheet] = useState<SheetState>({ name: null, stop: initialAnchorStop, stops });

  const stopActions = useMemo(() => {
    function showSheet(name: SheetName, stop: Stop): void {
      // A toast would cover the sheet, and its Undo could change the stops behind it.
      hideToast();
      setSheet({ name, stop, stops });
    }

    function addStop(stop: Stop, index?: number): void {
      updateDraft(id, (currentDraft) => ({ stops: insertStop(currentDraft.stops, stop, index) }));
    }

    function removeStopWithUndo(stop: Stop): void {
      const index = stops.indexOf(stop);
      updateDraft(id, (currentDraft) => ({ stops: removeStop(currentDraft.stops, stop) }));
      showToast({
        message: t('stop.removed'),
        action: { label: t('common:actions.undo'), onPress: () => addStop(stop, index) },
      });
    }

    function reorderStops(fromIndex: number, toIndex: number): void {
      updateDraft(id, (currentDraft) => ({
        stops: moveStop(currentDraft.stops, fromIndex, toIndex),
      }));
    }

    return {
      openSheet: (name: SheetName) => showSheet(name, stops.at(-1) ?? initialAnchorStop),
      selectStop: (stop: Stop) => showSheet('stop', stop),
      addStop,
      removeStopWithUndo,
      reorderStops,
    };
  }, [id, stops, initialAnchorStop, t]);

  return {
    ...stopActions,
    legs,
    content: getDraftContent(draft, routes),
    sheet,
    closeSheet: () => setSheet((currentSheet) => ({ ...currentSheet, name: null })),
    setTitle: (title) => updateDraft(id, () => ({ title })),
    setDate: (date) => updateDraft(id, () => ({ date })),
  };
}
