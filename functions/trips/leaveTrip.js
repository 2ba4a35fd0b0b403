import * as v from 'valibot';

import { createRefusal, defineCallable } from '../callable.js';
import { REFUSALS } from '../contract/refusals.js';
import { timeSchema, uuidSchema } from '../contract/schemas.js';
import { CLOCK_TOLERANCE_MS } from '../contract/time.js';
import { firestore } from '../firestore.js';
import { getMembersRef } from './members.js';

const requestSchema = v.object({ tripId: uuidSchema, leftAt: timeSchema });

/** `leftAt` is the time of the tap, which is hours before the call if the phone was offline. */
export const leaveTrip = defineCallable(requestSchema, ({ tripId, leftAt }, { uid, now }) =>
  firestore.runTransaction(async (transaction) => {
    const memberRef = getMembersRef(tripId).doc(uid);
    const member = (await transaction.get(memberRef)).data();
    if (!member || member.leftAt !== null) {
      return;
    }
    if (member.role === 'organizer') {
      throw createRefusal(REFUSALS.organizerCannotLeave);
    }
    // A duplicate that arrives after the member has joined again must not undo that.
    const { appliedLeaveTimes = [] } = member;
    if (appliedLeaveTimes.includes(leftAt)) {
      return;
    }
    transaction.update(memberRef, {
      leftAt: leftAt > now + CLOCK_TOLERANCE_MS ? now : leftAt,
      appliedLeaveTimes: [...appliedLeaveTimes, leftAt],
    });
  }),
);
