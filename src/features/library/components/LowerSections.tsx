import { type ReactElement, useDeferredValue } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import type { Library } from '@/domain/library';

import type { Directions } from '../hooks/useDirections';
import type { LibraryDetailState } from '../hooks/useLibraryDetail';
import { AccessSection } from './AccessSection';
import { ClosingSection } from './ClosingSection';
import { EventsSection } from './EventsSection';
import { FacilitiesSection } from './FacilitiesSection';
import { HoursSection } from './HoursSection';
import { ProgramsSection } from './ProgramsSection';

interface LowerSectionsProps {
  library: Library;
  detail: LibraryDetailState;
  onProgramsLayout: (event: LayoutChangeEvent) => void;
  onRequestDirections: Directions['requestDirections'];
}

/** Everything below the status card. It mounts in a background render, after the first frame. */
export function LowerSections({
  library,
  detail,
  onProgramsLayout,
  onRequestDirections,
}: LowerSectionsProps): ReactElement | null {
  const isMounted = useDeferredValue(true, false);
  if (!isMounted) {
    return null;
  }
  return (
    <>
      <HoursSection library={library} />
      <ClosingSection library={library} />
      <FacilitiesSection library={library} />
      <View onLayout={onProgramsLayout}>
        <ProgramsSection library={library} detail={detail} />
      </View>
      <EventsSection detail={detail} onRequestDirections={onRequestDirections} />
      <AccessSection library={library} />
    </>
  );
}
