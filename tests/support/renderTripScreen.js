import { createGroup } from './createGroup.js';
import { renderApp } from './renderApp.js';

/** Opens a trip's screen on the phone of `viewer`: 'ana', the organizer, or 'ben', a teammate. */
export async function renderTripScreen(
  routeName,
  { viewer = 'ana', platformOverrides, ...groupOptions } = {},
) {
  const group = await createGroup(groupOptions);
  const [ana, ben] = group.phones;
  const options = { routeName, params: { tripId: group.tripId }, platformOverrides };
  const { platform } = await renderApp({ ana, ben }[viewer], options);
  return { ...group, ana, ben, platform };
}
