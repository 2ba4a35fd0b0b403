import truncate from 'lodash/truncate.js';

import { formatCount } from './format.js';

const MAX_LISTED_LABEL_COUNT = 3;
const LABEL_PATTERN = /^(.*?)( \(\d+\))?$/s;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LEFT_TO_RIGHT_MARK = '\u200E';

/** Keeps a right-to-left name from reordering the English text and the numbers around it. */
export function isolateLabel(label) {
  return RIGHT_TO_LEFT_PATTERN.test(label)
    ? LEFT_TO_RIGHT_MARK + label + LEFT_TO_RIGHT_MARK
    : label;
}

/** Truncates the name in `label` to `maxLength`, and keeps the number that tells equal names apart. */
export function shortenLabel(label, maxLength) {
  const [, name, numberSuffix = ''] = label.match(LABEL_PATTERN);
  const shortName = truncate(name, { length: maxLength, omission: '…', separator: ' ' });
  return isolateLabel(shortName) + numberSuffix;
}

/** Returns 'Ana, Ben' or 'Ana, Ben, Chloe and 2 others'. */
export function formatLabelList(labels) {
  const text = labels.slice(0, MAX_LISTED_LABEL_COUNT).map(isolateLabel).join(', ');
  const unlistedCount = labels.length - MAX_LISTED_LABEL_COUNT;
  return unlistedCount > 0 ? `${text} and ${formatCount(unlistedCount, 'other')}` : text;
}
