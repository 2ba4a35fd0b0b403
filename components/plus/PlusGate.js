import { useNavigation } from '@react-navigation/native';

import { useServiceState } from '../../global/servicesContext.js';
import { Paywall } from './Paywall.js';

/** Renders the paywall in place of `children`, a whole screen, until Trailkin Plus is active. */
export function PlusGate({ isExempt = false, children }) {
  const navigation = useNavigation();
  const isPaid = useServiceState('entitlement', (state) => state.isPaid);

  return isPaid || isExempt ? children : <Paywall onClose={navigation.goBack} />;
}
