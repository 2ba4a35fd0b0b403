import omit from 'lodash/omit.js';
import { createStore } from 'zustand/vanilla';

import { createListenerSet } from './listenerSet.js';

/** As on a phone, a notification is dropped without an error unless the permission is granted. */
export function createFakeNotifications() {
  const responseListeners = createListenerSet();
  const shownListeners = createListenerSet();
  const history = [];
  const store = createStore(() => ({ permission: 'granted', visibleById: {}, scheduledById: {} }));

  function add(collection, notification) {
    store.setState((state) => ({
      [collection]: { ...state[collection], [notification.id]: notification },
    }));
  }

  function remove(collection, id) {
    store.setState((state) => ({ [collection]: omit(state[collection], id) }));
  }

  function take(collection, id) {
    const notification = store.getState()[collection][id];
    if (!notification) {
      throw new Error(`${collection} has no notification with id "${id}"`);
    }
    remove(collection, id);
    return notification;
  }

  async function show(notification) {
    if (store.getState().permission === 'granted') {
      history.push(notification);
      add('visibleById', notification);
      await shownListeners.notify(notification);
    }
  }

  return {
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      if (store.getState().permission === 'undetermined') {
        store.setState({ permission: 'granted' });
      }
      return store.getState().permission;
    },
    show,
    schedule: async (notification) => add('scheduledById', notification),
    async cancel(id) {
      remove('scheduledById', id);
      remove('visibleById', id);
    },
    cancelAll: async () => store.setState({ visibleById: {}, scheduledById: {} }),
    subscribeToResponses: responseListeners.subscribe,

    store,
    history,
    subscribeToShown: shownListeners.subscribe,
    setPermission: (permission) => store.setState({ permission }),
    getVisible: () => Object.values(store.getState().visibleById),
    getScheduled: () => Object.values(store.getState().scheduledById),
    showScheduled: (id) => show(take('scheduledById', id)),
    dismiss: (id) => remove('visibleById', id),
    async respond(id, action) {
      await responseListeners.notify({ action, data: take('visibleById', id).data });
    },
  };
}
