import { buildScene } from '.';

describe('buildScene', () => {
  it('returns the same scene for the same seed', () => {
    expect(buildScene('hanok', 'lib-001')).toEqual(buildScene('hanok', 'lib-001'));
  });

  it('gives seven consecutive library ids seven different skies', () => {
    const seeds = ['lib-007', 'lib-008', 'lib-009', 'lib-010', 'lib-011', 'lib-012', 'lib-013'];

    const skyColors = seeds.map((seed) => buildScene('seaside', seed).layers[0]?.fill);

    expect(new Set(skyColors).size).toBe(7);
  });
});
