export function CoursesScreen(): null {
  return null;
}
