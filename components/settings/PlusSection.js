import { useNavigation } from '@react-navigation/native';

import { useServiceState } from '../../global/servicesContext.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { PlusFeatureRow } from './PlusFeatureRow.js';

const FEATURES = [
  { routeName: 'OfflineMaps', icon: 'map-outline', title: 'Offline maps' },
  { routeName: 'FamilyShare', icon: 'account-heart-outline', title: 'Family Share' },
  { routeName: 'History', icon: 'history', title: 'History and Replay' },
];
const PLAN_NAMES = { annual: 'Annual plan', lifetime: 'Lifetime' };

export function PlusSection() {
  const navigation = useNavigation();
  const isPaid = useServiceState('entitlement', (state) => state.isPaid);
  const kind = useServiceState('entitlement', (state) => state.kind);

  return (
    <Section title="Trailkin Plus">
      <Card>
        <ListRow
          icon="star-four-points-outline"
          title={isPaid ? 'You have Trailkin Plus' : 'Get Trailkin Plus'}
          subtitle={isPaid ? PLAN_NAMES[kind] : 'SOS, alerts and radar are always free'}
          onPress={() => navigation.navigate('Paywall')}
        />
        {FEATURES.map(({ routeName, icon, title }) => (
          <PlusFeatureRow
            key={routeName}
            icon={icon}
            title={title}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </Card>
    </Section>
  );
}
