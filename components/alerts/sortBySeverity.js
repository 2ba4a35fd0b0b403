import sortBy from 'lodash/sortBy.js';

import { ALERT_TYPES } from '../../functions/contract/schemas.js';

export function sortBySeverity(alerts) {
  return sortBy(alerts, ({ type }) => ALERT_TYPES.indexOf(type));
}
