import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchSharedCourse } from '@/api/courses';
import type { CourseContent } from '@/domain/course';

export function useSharedCourse(shareId: string): UseQueryResult<CourseContent> {
  return useQuery({
    queryKey: ['sharedCourse', shareId],
    queryFn: () => fetchSharedCourse(shareId),
  });
}
