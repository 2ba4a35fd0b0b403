import { useState } from 'react';

import { JOIN_CODE_LENGTH } from '../../functions/contract/joinCode.js';
import { usePlatform } from '../../global/platformContext.js';
import { useServices, useServiceState } from '../../global/servicesContext.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { extractJoinCode } from '../../shared/domain/invite.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';
import { applyCodeInput } from './applyCodeInput.js';

export function useJoinForm({ initialCode, onJoined }) {
  const { membership, trips } = useServices();
  const { readClipboardText } = usePlatform();
  const savedJoinCode = useServiceState('settings', (state) => state.savedJoinCode);
  const [code, setCode] = useState(initialCode ?? savedJoinCode ?? '');
  const [inputError, setInputError] = useState(null);
  const join = useAsyncAction(async (joinCode) => {
    // A member who opens their invite again needs no connection.
    const joinedTrip = trips.listOpenTrips().find((trip) => trip.joinCode === joinCode);
    onJoined(joinedTrip?.id ?? (await membership.joinTrip(joinCode)));
  });

  function replaceCode(nextCode) {
    join.clearError();
    setInputError(nextCode === null ? 'There is no join code in what you pasted' : null);
    if (nextCode !== null) setCode(nextCode);
  }

  function submitCode(joinCode = code) {
    replaceCode(joinCode);
    if (joinCode.length < JOIN_CODE_LENGTH) {
      setInputError(`Enter all ${JOIN_CODE_LENGTH} characters`);
      return;
    }
    join.run(joinCode);
  }

  return {
    code,
    error: inputError ?? getUserMessage(join.error),
    isPending: join.isPending,
    isSavedForRetry: join.error !== null && code === savedJoinCode,
    changeText: (text) => replaceCode(applyCodeInput(code, text)),
    pasteCode: async () => replaceCode(extractJoinCode(await readClipboardText())),
    submitCode,
  };
}
