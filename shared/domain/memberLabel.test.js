import { isolateLabel, shortenLabel } from './memberLabel.js';

test.each([
  ['Ben (2)', 'Ben (2)'],
  ['Anna Featherstonehaugh', 'Anna…'],
  ['Maximiliana Featherstonehaugh (2)', 'Maximilia… (2)'],
  ['🥾'.repeat(12), `${'🥾'.repeat(9)}…`],
])('shortens "%s" to "%s" at a maxLength of 10', (label, expectedLabel) => {
  expect(shortenLabel(label, 10)).toBe(expectedLabel);
});

test('encloses a right-to-left name in left-to-right marks', () => {
  expect(isolateLabel('محمد')).toBe('\u200Eمحمد\u200E');
});
