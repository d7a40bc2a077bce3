import * as v from 'valibot';

import type { CourseContent } from '@/domain/course';

import { httpClient, requestJson } from './client';
import { courseContentSchema } from './courseSchema';
import type { components } from './schema.generated';

const courseShareSchema: v.GenericSchema<unknown, components['schemas']['CourseShare']> = v.object({
  shareId: v.pipe(v.string(), v.nonEmpty()),
});

/** Sends the three content fields alone, so the request carries no local id or timestamp. */
export async function createShareId({ title, date, stops }: CourseContent): Promise<string> {
  const data = { title, date, stops };
  const share = await requestJson(courseShareSchema, { method: 'POST', url: '/courses', data });
  return share.shareId;
}

export function fetchSharedCourse(shareId: string): Promise<CourseContent> {
  return requestJson(courseContentSchema, { url: `/courses/${encodeURIComponent(shareId)}` });
}

export function buildShareUrl(shareId: string): string {
  return httpClient.getUri({ url: `/c/${encodeURIComponent(shareId)}` });
}
