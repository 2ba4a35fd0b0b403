import { shortenLabel } from './shortLabel.js';

test.each([
  ['Ben (2)', 'Ben (2)'],
  ['Anna Featherstonehaugh', 'Anna…'],
  ['Maximiliana Featherstonehaugh (2)', 'Maximilia… (2)'],
  ['🥾'.repeat(12), `${'🥾'.repeat(9)}…`],
])('shortens "%s" to "%s" at a maxLength of 10', (label, expectedLabel) => {
  expect(shortenLabel(label, 10)).toBe(expectedLabel);
});
