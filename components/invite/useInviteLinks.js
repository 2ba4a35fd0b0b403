import { useEffect, useRef, useState } from 'react';

import { usePlatform } from '../../global/platformContext.js';
import { useServices } from '../../global/servicesContext.js';
import { parseInviteLink } from '../../shared/domain/invite.js';

/** Opens Join for each invite link, as soon as `canNavigate` is true. */
export function useInviteLinks(navigationRef, { canNavigate }) {
  const { getInitialUrl, subscribeToUrls } = usePlatform();
  const { settings } = useServices();
  const [invite, setInvite] = useState(null);
  const openedInviteRef = useRef(null);

  useEffect(() => {
    function handleUrl(url) {
      const joinCode = url && parseInviteLink(url);
      if (!joinCode) return;
      setInvite({ joinCode });
      // The system can end the process while onboarding sends the user to its settings.
      if (!settings.store.getState().isOnboarded) {
        settings.update({ savedJoinCode: joinCode }).catch(console.warn);
      }
    }

    getInitialUrl().then(handleUrl);
    return subscribeToUrls(handleUrl);
  }, [getInitialUrl, settings, subscribeToUrls]);

  useEffect(() => {
    if (!canNavigate || invite === openedInviteRef.current) return;
    openedInviteRef.current = invite;
    navigationRef.navigate('Join', invite);
  }, [canNavigate, invite, navigationRef]);
}
