import { Paywall } from '../../components/plus/Paywall.js';

export function PaywallScreen({ navigation }) {
  return <Paywall onClose={navigation.goBack} />;
}
