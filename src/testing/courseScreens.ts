import { fireEvent, screen } from '@testing-library/react-native';

import type { Course } from '@/domain/course';
import { useDraftStore } from '@/stores/courseStore';

import { flushTimers, pressButton } from './interactions';
import { renderApp } from './renderApp';

type RenderOptions = Parameters<typeof renderApp>[0];

export async function renderCourseList(courses: Course[], options: RenderOptions = {}) {
  useDraftStore.setState({ drafts: [] });
  const result = await renderApp({ ...options, storedStates: { courses: { courses } } });
  fireEvent.press(screen.getByRole('button', { name: 'Courses' }));
  await flushTimers();
  return result;
}

export async function renderEditor(course: Course, options: RenderOptions = {}) {
  const result = await renderCourseList([course], options);
  await pressButton(new RegExp(course.title));
  return result;
}
