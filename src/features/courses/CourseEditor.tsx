import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Share08Icon from '@hugeicons/core-free-icons/Share08Icon';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BackButton } from '@/components/BackButton';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { findAnchorStop, MAX_STOP_COUNT } from '@/domain/course';
import { type CourseDraft, isDraftValid } from '@/domain/courseDraft';
import { useBackAction } from '@/hooks/useBackAction';
import { useFormatters } from '@/i18n/useFormatters';
import { useCourse } from '@/stores/courseStore';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/themes';

import { AddStopButton } from './components/AddStopButton';
import { ClosureNotices } from './components/ClosureNotices';
import { CourseFootnotes } from './components/CourseFootnotes';
import { CourseLayout } from './components/CourseLayout';
import { DiscardChangesSheet } from './components/DiscardChangesSheet';
import { EditorSheets } from './components/EditorSheets';
import { Notice } from './components/Notice';
import { SortableStopList } from './components/SortableStopList';
import { TitleField } from './components/TitleField';
import { useCourseActions } from './hooks/useCourseActions';
import { useCourseDraft } from './hooks/useCourseDraft';
import { useCourseEditor } from './hooks/useCourseEditor';
import { useCourseFormatters } from './hooks/useCourseFormatters';
import { useLeaveGuard } from './hooks/useLeaveGuard';
import { useListScroll } from './hooks/useListScroll';

interface EditorProps {
  isInPane?: boolean;
  onClose: () => void;
  onSaved?: () => void;
}

function DraftEditor({
  draft,
  isInPane,
  onClose,
  onSaved,
}: EditorProps & { draft: CourseDraft }): ReactElement {
  const { t } = useTranslation(['courses', 'common']);
  const { formatDate } = useFormatters();
  const { formatStopName, formatSummary } = useCourseFormatters();
  const { saveWithToast, deleteWithUndo } = useCourseActions();
  const { id, stops, date, initialAnchorStop } = draft;
  const savedCourse = useCourse(id);
  const editor = useCourseEditor(draft);
  const isValid = isDraftValid(draft);
  const { scrollRef, scrollToEnd } = useListScroll(isValid);

  const { hasUnsavedChanges, requestLeave, discardPrompt } = useLeaveGuard(id);
  const requestClose = (): void => requestLeave(onClose);
  useBackAction(useIsFocused() && hasUnsavedChanges, requestClose);

  function handleSave(): void {
    if (saveWithToast(id, editor.content)) {
      onSaved?.();
    }
  }

  function handleDelete(): void {
    if (savedCourse && deleteWithUndo(savedCourse)) {
      onClose();
    }
  }

  const header = (
    <>
      {isInPane ? (
        <IconButton
          isFloating
          icon={Cancel01Icon}
          label={t('common:actions.close')}
          onPress={requestClose}
        />
      ) : (
        <BackButton isFloating onPress={requestClose} />
      )}
      {savedCourse && (
        <IconButton
          isFloating
          icon={Delete02Icon}
          label={t('deleteCourse')}
          onPress={handleDelete}
        />
      )}
    </>
  );
  const actionProps = {
    disabled: !isValid,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
    style: styles.action,
  };
  const actions = (
    <>
      <Button
        {...actionProps}
        variant="secondary"
        icon={Share08Icon}
        label={t('editor.share')}
        onPress={() => editor.openSheet('share')}
      />
      <Button {...actionProps} label={t('editor.save')} onPress={handleSave} />
    </>
  );

  return (
    <>
      <CourseLayout
        stops={stops}
        legs={editor.legs}
        isInPane={isInPane}
        header={header}
        actions={actions}
        scrollRef={scrollRef}
      >
        <View>
          <TitleField title={draft.title} onChange={editor.setTitle} />
          <View style={styles.summaryRow}>
            <Chip
              icon={Calendar03Icon}
              label={date ? formatDate(date) : t('editor.addDate')}
              {...(date && { 'aria-label': t('editor.changeDate', { date: formatDate(date) }) })}
              onPress={() => editor.openSheet('date')}
            />
            <AppText variant="caption" color="textMuted" isTabular style={styles.summary}>
              {formatSummary(stops, editor.legs)}
            </AppText>
          </View>
        </View>
        {!findAnchorStop(stops) && (
          <Notice
            message={t('editor.noLibrary')}
            action={
              stops.length < MAX_STOP_COUNT
                ? {
                    label: t('editor.restoreLibrary', { name: formatStopName(initialAnchorStop) }),
                    onPress: () => editor.addStop(initialAnchorStop, 0),
                  }
                : undefined
            }
          />
        )}
        <ClosureNotices stops={stops} date={date} onChangeDate={editor.setDate} />
        <SortableStopList
          stops={stops}
          legs={editor.legs}
          date={date}
          scrollRef={scrollRef}
          onSelect={editor.selectStop}
          onRemove={editor.removeStopWithUndo}
          onMove={editor.reorderStops}
        />
        <AddStopButton stopCount={stops.length} onPress={() => editor.openSheet('addStop')} />
        <CourseFootnotes legs={editor.legs} />
      </CourseLayout>
      <EditorSheets draft={draft} editor={editor} onStopAdded={scrollToEnd} />
      <DiscardChangesSheet {...discardPrompt} />
    </>
  );
}

export function CourseEditor({
  courseId,
  ...editorProps
}: EditorProps & { courseId: string }): ReactElement | null {
  const draft = useCourseDraft(courseId);
  return draft ? <DraftEditor draft={draft} {...editorProps} /> : null;
}

const styles = StyleSheet.create({
  action: { flex: 1 },
  summaryRow: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  summary: { flexShrink: 1 },
});
