import truncate from 'lodash/truncate.js';

const LABEL_PATTERN = /^(.*?)( \(\d+\))?$/s;

/** Truncates the name in `label` to `maxLength`, and keeps the number that tells equal names apart. */
export function shortenLabel(label, maxLength) {
  const [, name, numberSuffix = ''] = label.match(LABEL_PATTERN);
  return truncate(name, { length: maxLength, omission: '…', separator: ' ' }) + numberSuffix;
}
