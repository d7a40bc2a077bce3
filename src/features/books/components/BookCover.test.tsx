import { fireEvent, render, screen } from '@testing-library/react-native';

import { createSampleBook } from '../../../../dev/fakeServer/sampleRanking';
import { BookCover } from './BookCover';

const HIDDEN = { includeHiddenElements: true };
const COVER_URL = 'https://example.com/cover.jpg';

function createCover(coverUrl?: string) {
  return (
    <BookCover book={createSampleBook({ title: 'Moon', volume: '2', coverUrl })} width={100} />
  );
}

function loadImage() {
  const nativeEvent = { source: { width: 200, height: 300 } };
  fireEvent(screen.getByTestId('cover-image', HIDDEN), 'load', { nativeEvent });
}

it('typesets the title and volume of a book without a cover image', () => {
  render(createCover());

  expect(screen.getByTestId('typeset-cover', HIDDEN)).toHaveTextContent('Moon 2');
});

it('keeps the typeset cover when the image fails', () => {
  render(createCover(COVER_URL));

  fireEvent(screen.getByTestId('cover-image', HIDDEN), 'error', { nativeEvent: { error: '404' } });

  expect(screen.getByTestId('typeset-cover', HIDDEN)).toBeOnTheScreen();
});

it('replaces the typeset cover with the loaded image', () => {
  render(createCover(COVER_URL));

  loadImage();

  expect(screen.queryByTestId('typeset-cover', HIDDEN)).toBeNull();
});

it('returns to the typeset cover when the image URL changes', () => {
  render(createCover(COVER_URL));
  loadImage();

  screen.rerender(createCover('https://example.com/other.jpg'));

  expect(screen.getByTestId('typeset-cover', HIDDEN)).toBeOnTheScreen();
});
