import differenceBy from 'lodash/differenceBy.js';
import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import pickBy from 'lodash/pickBy.js';

/** Returns the message that takes the page from `sentState` to `mapState`, or null if they agree. */
export function getUpdateMessage(sentState, mapState) {
  const { members: sentMembers = [], ...sentValues } = sentState;
  const { members = [], ...values } = mapState;
  const sentMembersById = keyBy(sentMembers, 'memberId');

  const difference = {
    changes: pickBy(values, (value, key) => !isEqual(value, sentValues[key])),
    changedMembers: members.filter((member) => !isEqual(member, sentMembersById[member.memberId])),
    removedMemberIds: differenceBy(sentMembers, members, 'memberId').map(
      ({ memberId }) => memberId,
    ),
  };
  return Object.values(difference).every(isEmpty) ? null : { type: 'update', ...difference };
}
