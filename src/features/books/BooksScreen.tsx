export function BooksScreen(): null {
  return null;
}
