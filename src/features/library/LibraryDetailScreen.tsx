export function LibraryDetailScreen(): null {
  return null;
}
