import sumBy from 'lodash/sumBy.js';

import { formatAge, formatDistance } from '../../shared/domain/format.js';
import { shortenLabel } from '../../shared/domain/memberLabel.js';
import { joinDetails } from '../trips/tripText.js';

const MAX_NAME_LENGTH = 11;
const NARROW_CHARACTER_WIDTH = 7.5;
const WIDE_CHARACTER_WIDTH = 14;
const LABEL_PADDING = 12;
// CJK characters and emoji start here, and are about twice as wide as Latin letters.
const FIRST_WIDE_CODE_POINT = 0x2600;

/** Names the most urgent of `targets`, and says what their marker's position alone would hide. */
export function getClusterLabel([target, ...otherTargets], { rangeM, units, now }) {
  const name = shortenLabel(target.label, MAX_NAME_LENGTH);
  return joinDetails(
    otherTargets.length > 0 ? `${name} +${otherTargets.length}` : name,
    target.status === 'sos' && 'SOS',
    target.distanceM > rangeM && formatDistance(target.distanceM, units),
    !target.isFresh && formatAge(now - target.position.recordedAt),
  );
}

/** React Native cannot measure text before it is laid out, so this errs on the wide side. */
export function estimateLabelWidth(label) {
  const getCharacterWidth = (character) =>
    character.codePointAt(0) < FIRST_WIDE_CODE_POINT
      ? NARROW_CHARACTER_WIDTH
      : WIDE_CHARACTER_WIDTH;
  return sumBy([...label], getCharacterWidth) + LABEL_PADDING;
}
