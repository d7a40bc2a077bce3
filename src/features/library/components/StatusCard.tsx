import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Separator } from '@/components/Separator';
import type { Library } from '@/domain/library';
import { spacing } from '@/themes';

import type { LibraryDetailState } from '../hooks/useLibraryDetail';
import { DateStrip } from './DateStrip';
import { HoursNotice } from './HoursNotice';
import { SelectedDay } from './SelectedDay';
import { TodayStatus } from './TodayStatus';

interface StatusCardProps {
  library: Library;
  detail: LibraryDetailState;
  onShowActivities: () => void;
}

export function StatusCard({ library, detail, onShowActivities }: StatusCardProps): ReactElement {
  const { selectedDate, selectDate, programs, events } = detail;
  return (
    <Card testID="status-card" style={styles.card}>
      <TodayStatus library={library} />
      <View style={styles.strip}>
        <DateStrip library={library} selectedDate={selectedDate} onSelect={selectDate} />
      </View>
      {selectedDate && (
        <SelectedDay
          library={library}
          date={selectedDate}
          programCount={programs.length}
          eventCount={events?.length ?? 0}
          onShowActivities={onShowActivities}
        />
      )}
      <Separator />
      <HoursNotice library={library} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.lg },
  strip: { marginHorizontal: -spacing.lg },
});
