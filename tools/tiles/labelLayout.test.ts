/** @jest-environment node */
import { placeLabels } from './labelLayout';

const LEFT_TILE = { zoom: 14, x: 0, y: 0 };
const RIGHT_TILE = { zoom: 14, x: 1, y: 0 };

function createLabel(text, x, y) {
  const style = { fontSize: 11, weight: 'Medium', color: 'placeText', spacing: 20 };
  return { text, position: { x, y }, style };
}

const getTexts = (labelsByTile, tilePath) => labelsByTile.get(tilePath).map(({ text }) => text);

test('a label on a tile edge is drawn on both tiles', () => {
  const labelsByTile = placeLabels([createLabel('경복궁', 256, 100)], [LEFT_TILE, RIGHT_TILE]);

  expect(getTexts(labelsByTile, '14/0/0')).toEqual(['경복궁']);
  expect(labelsByTile.get('14/1/0')).toEqual(labelsByTile.get('14/0/0'));
});

test('a label that would reach a missing tile is dropped', () => {
  const labelsByTile = placeLabels([createLabel('경복궁', 256, 100)], [LEFT_TILE]);

  expect(getTexts(labelsByTile, '14/0/0')).toEqual([]);
});

test('of two colliding labels, the first is kept', () => {
  const labels = [createLabel('경복궁', 100, 100), createLabel('창덕궁', 110, 100)];

  expect(getTexts(placeLabels(labels, [LEFT_TILE]), '14/0/0')).toEqual(['경복궁']);
});

test('a name is not repeated nearby', () => {
  const labels = [createLabel('종로', 50, 50), createLabel('종로', 150, 150)];

  expect(getTexts(placeLabels(labels, [LEFT_TILE]), '14/0/0')).toEqual(['종로']);
});

test('a label keeps clear of a reserved box', () => {
  const pinBox = { left: 90, top: 80, right: 110, bottom: 120 };

  const labelsByTile = placeLabels([createLabel('경복궁', 100, 100)], [LEFT_TILE], [pinBox]);

  expect(getTexts(labelsByTile, '14/0/0')).toEqual([]);
});
