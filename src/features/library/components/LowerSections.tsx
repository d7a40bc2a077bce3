import type { ReactElement } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import type { Library } from '@/domain/library';

import { useActivities } from '../hooks/useActivities';
import type { DateSelection } from '../hooks/useDateSelection';
import type { Directions } from '../hooks/useDirections';
import { AccessSection } from './AccessSection';
import { ClosingSection } from './ClosingSection';
import { EventsSection } from './EventsSection';
import { FacilitiesSection } from './FacilitiesSection';
import { HoursSection } from './HoursSection';
import { ProgramsSection } from './ProgramsSection';

interface LowerSectionsProps {
  library: Library;
  dateSelection: DateSelection;
  onProgramsLayout: (event: LayoutChangeEvent) => void;
  onRequestDirections: Directions['requestDirections'];
}

/** Everything below the status card. */
export function LowerSections({
  library,
  dateSelection,
  onProgramsLayout,
  onRequestDirections,
}: LowerSectionsProps): ReactElement {
  const activities = useActivities(library, dateSelection.selectedDate);
  return (
    <>
      <HoursSection library={library} />
      <ClosingSection library={library} />
      <FacilitiesSection library={library} />
      <View onLayout={onProgramsLayout}>
        <ProgramsSection
          library={library}
          programs={activities.programs}
          dateSelection={dateSelection}
        />
      </View>
      <EventsSection
        activities={activities}
        dateSelection={dateSelection}
        onRequestDirections={onRequestDirections}
      />
      <AccessSection library={library} />
    </>
  );
}
