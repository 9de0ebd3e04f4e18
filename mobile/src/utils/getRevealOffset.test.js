import { getRevealOffset } from './getRevealOffset';

it.each([
  ['keeps the offset for a visible target', { top: 600, height: 100 }, 500],
  ['scrolls up to a target above the viewport', { top: 200, height: 100 }, 188],
  ['scrolls down to a target below the viewport', { top: 1000, height: 100 }, 712],
  ['stops at the start of the content', { top: 4, height: 100 }, 0],
  ['shows the top of a tall target', { top: 1000, height: 900 }, 988],
  [
    'shows the bottom of a tall target on request',
    { top: 1000, height: 900, edge: 'bottom' },
    1512,
  ],
])('%s', (_name, target, expectedOffset) => {
  expect(getRevealOffset(target, { offset: 500, height: 400 })).toBe(expectedOffset);
});
