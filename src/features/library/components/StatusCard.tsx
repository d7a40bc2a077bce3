import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Deferred } from '@/components/Deferred';
import { Separator } from '@/components/Separator';
import type { Library } from '@/domain/library';
import { spacing } from '@/themes';

import type { DateSelection } from '../hooks/useDateSelection';
import { DateStrip } from './DateStrip';
import { HoursNotice } from './HoursNotice';
import { SelectedDay } from './SelectedDay';
import { TodayStatus } from './TodayStatus';

interface StatusCardProps {
  library: Library;
  dateSelection: DateSelection;
  /** Mounts what follows today's status one commit later. */
  isStaged: boolean;
  onShowActivities: () => void;
}

export function StatusCard({
  library,
  dateSelection,
  isStaged,
  onShowActivities,
}: StatusCardProps): ReactElement {
  const { selectedDate, selectDate } = dateSelection;
  return (
    <Card testID="status-card" style={styles.card}>
      <TodayStatus library={library} />
      <Deferred isEnabled={isStaged}>
        <View style={styles.strip}>
          <DateStrip library={library} selectedDate={selectedDate} onSelect={selectDate} />
        </View>
        {selectedDate && (
          <SelectedDay library={library} date={selectedDate} onShowActivities={onShowActivities} />
        )}
        <Separator />
        <HoursNotice library={library} />
      </Deferred>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.lg },
  strip: { marginHorizontal: -spacing.lg },
});
