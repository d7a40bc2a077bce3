import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { KindIllustration } from '@/components/illustrations/KindIllustration';
import { LibraryCover } from '@/components/LibraryCover';
import { type Course, findAnchorStop } from '@/domain/course';
import { useLibrary } from '@/stores/datasetStore';
import { radii } from '@/themes';

/** The anchor library's cover, or a generic one when that library has left the catalog. */
export function CourseCover({ course, size }: { course: Course; size: number }): ReactElement {
  const library = useLibrary(findAnchorStop(course.stops)?.libraryId);
  return library ? (
    <LibraryCover library={library} size={size} />
  ) : (
    <KindIllustration
      kind="neighborhood"
      seed={course.id}
      style={[styles.cover, { width: size, height: size }]}
    />
  );
}

const styles = StyleSheet.create({ cover: { borderRadius: radii.thumbnail } });
