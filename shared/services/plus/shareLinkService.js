import orderBy from 'lodash/orderBy.js';
import unionBy from 'lodash/unionBy.js';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { MAX_ACTIVE_SHARE_LINK_COUNT } from '../../../functions/contract/limits.js';
import { shareLinkSchema } from '../../../functions/contract/plusSchemas.js';
import { REFUSALS } from '../../../functions/contract/refusals.js';
import { UserError } from '../../domain/errors.js';
import { explainRequestError } from '../trips/refusalMessages.js';

const MESSAGES_BY_REASON = {
  [REFUSALS.notPaid]: 'Creating a link needs Trailkin Plus. If you have it, restore your purchase.',
  [REFUSALS.tripNotFound]: 'This trip is not online yet. Try again in a moment.',
  [REFUSALS.shareWindowClosed]: 'This trip ended more than 24 hours ago.',
  [REFUSALS.tooManyShareLinks]: `A trip can have ${MAX_ACTIVE_SHARE_LINK_COUNT} active links. Revoke one first.`,
};

function toUserError(error, offlineMessage) {
  const message = MESSAGES_BY_REASON[error.reason];
  return message
    ? new UserError(message, { cause: error })
    : explainRequestError(error, { offlineMessage });
}

/** Nothing here is queued: a link is shown as created or revoked only once the server says so. */
export function createShareLinkService({ backend, connection, random }) {
  const store = createStore(() => ({ linksByTripId: {} }));
  const linkIdsByRequest = new Map();

  function parseLink(document) {
    const link = v.parse(shareLinkSchema, document);
    return { ...link, url: backend.getShareUrl(link.token) };
  }

  function getLinks(tripId) {
    return store.getState().linksByTripId[tripId] ?? [];
  }

  /** Merges, so that a slow `loadLinks` cannot drop a link that was created meanwhile. */
  function saveLinks(tripId, changedLinks) {
    const links = orderBy(unionBy(changedLinks, getLinks(tripId), 'id'), 'createdAt', 'desc');
    store.setState(({ linksByTripId }) => ({
      linksByTripId: { ...linksByTripId, [tripId]: links },
    }));
  }

  /** A request that timed out may have committed, so its id is reused until its link is known. */
  function chooseLinkId(tripId, durationMs) {
    const requestKey = `${tripId}/${durationMs}`;
    const previousId = linkIdsByRequest.get(requestKey);
    if (!previousId || getLinks(tripId).some(({ id }) => id === previousId)) {
      linkIdsByRequest.set(requestKey, random.createUuid());
    }
    return linkIdsByRequest.get(requestKey);
  }

  return {
    store,

    async loadLinks(tripId) {
      try {
        const documents = await connection.request(() => backend.fetchShareLinks(tripId));
        saveLinks(tripId, documents.map(parseLink));
      } catch (error) {
        throw toUserError(error, 'Showing your links needs a connection.');
      }
    },

    /** With a null `durationMs` the link lasts until 24 hours after the trip ends. */
    async createLink(tripId, durationMs) {
      const linkId = chooseLinkId(tripId, durationMs);
      try {
        const result = await connection.callFunction('createShareLink', {
          linkId,
          tripId,
          durationMs,
        });
        saveLinks(tripId, [parseLink(result.link)]);
      } catch (error) {
        throw toUserError(error, 'Creating a link needs a connection.');
      }
    },

    async revokeLink(link) {
      try {
        const { serverTime } = await connection.callFunction('revokeShareLink', {
          linkId: link.id,
        });
        saveLinks(link.tripId, [{ ...link, revokedAt: serverTime }]);
      } catch (error) {
        throw toUserError(error, 'Revoking needs a connection. The link may still be active.');
      }
    },

    eraseData() {
      linkIdsByRequest.clear();
      store.setState(store.getInitialState());
    },
  };
}
