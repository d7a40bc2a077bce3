import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import type { Library, Program } from '@/domain/library';
import { isWebUrl } from '@/domain/webUrl';
import { useOpenWebUrl } from '@/hooks/useOpenWebUrl';

import type { DateSelection } from '../hooks/useDateSelection';
import { useLibraryText } from '../hooks/useLibraryText';
import { useSheetItem } from '../hooks/useSheetItem';
import { DateFilterChip } from './DateFilterChip';
import { EmptyCard } from './EmptyCard';
import { ProgramRow } from './ProgramRow';
import { ProgramSheet } from './ProgramSheet';
import { Section } from './Section';

const PREVIEW_COUNT = 4;

interface ProgramsSectionProps {
  library: Library;
  programs: Program[];
  dateSelection: DateSelection;
}

export function ProgramsSection({
  library,
  programs,
  dateSelection,
}: ProgramsSectionProps): ReactElement {
  const { t, formatDate } = useLibraryText();
  const openWebUrl = useOpenWebUrl();
  const programSheet = useSheetItem<Program>();
  const [isExpanded, setIsExpanded] = useState(false);
  const { selectedDate, selectDate } = dateSelection;
  const { websiteUrl } = library;
  const shownPrograms = isExpanded ? programs : programs.slice(0, PREVIEW_COUNT);

  return (
    <Section
      testID="programs"
      title={t('programs.title')}
      note={programs.length > 0 ? String(programs.length) : undefined}
    >
      {selectedDate && <DateFilterChip date={selectedDate} onClear={() => selectDate(null)} />}
      {shownPrograms.map((program) => (
        <ProgramRow key={program.id} program={program} onPress={programSheet.open} />
      ))}
      {shownPrograms.length < programs.length && (
        <Button
          variant="secondary"
          label={t('seeAll', { count: programs.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {programs.length === 0 && (
        <EmptyCard
          illustration="books"
          message={
            selectedDate
              ? t('programs.emptyOnDate', { date: formatDate(selectedDate) })
              : t('programs.empty')
          }
          action={
            isWebUrl(websiteUrl)
              ? { label: t('programs.checkWebsite'), onPress: () => openWebUrl(websiteUrl) }
              : undefined
          }
        />
      )}
      {programSheet.item && (
        <ProgramSheet
          program={programSheet.item}
          isVisible={programSheet.isVisible}
          onClose={programSheet.close}
        />
      )}
    </Section>
  );
}
