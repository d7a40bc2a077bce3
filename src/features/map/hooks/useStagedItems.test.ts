import { renderHook } from '@testing-library/react-native';

import { useStagedItems } from './useStagedItems';

const getKey = (item: string) => item;

function recordChange(initialItems: string[], nextItems: string[]) {
  const renderedLists: string[] = [];
  const { rerender } = renderHook(
    (items: string[]) => renderedLists.push(useStagedItems(items, 2, getKey).join('')),
    { initialProps: initialItems },
  );
  rerender(nextItems);
  return [...new Set(renderedLists)];
}

test('changes the visible rows first, without repeating a key', () => {
  expect(recordChange([...'abcd'], [...'xbyz'])).toEqual(['abcd', 'xbac', 'xbyz']);
});

test('keeps no stale row in a list that becomes empty', () => {
  expect(recordChange([...'abcd'], [])).toEqual(['abcd', '']);
});
