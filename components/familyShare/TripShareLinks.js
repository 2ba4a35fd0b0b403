import { useNavigation } from '@react-navigation/native';

import { useServiceState } from '../../global/servicesContext.js';
import { Columns } from '../ui/Columns.js';
import { Notice } from '../ui/Notice.js';
import { Section } from '../ui/Section.js';
import { ActiveLinks } from './ActiveLinks.js';
import { NewLinkForm } from './NewLinkForm.js';

export function TripShareLinks({ trip }) {
  const navigation = useNavigation();
  const isPaid = useServiceState('entitlement', (state) => state.isPaid);

  const newLinkColumn = (
    <>
      <Section title="New link">
        {isPaid ? (
          <NewLinkForm trip={trip} />
        ) : (
          <Notice
            tone="neutral"
            icon="lock-outline"
            message="New links need Trailkin Plus. You can always revoke a link."
            actionLabel="See Trailkin Plus"
            onAction={() => navigation.navigate('Paywall')}
          />
        )}
      </Section>
      <Notice
        icon="eye-outline"
        message="Anyone with a link sees the trip’s name and each hiker’s name and latest position. They do not see alerts or an SOS. Your teammates see that the trip is shared."
      />
    </>
  );
  const activeLinksColumn = (
    <Section title="Active links">
      <ActiveLinks trip={trip} />
    </Section>
  );

  return <Columns first={activeLinksColumn} second={newLinkColumn} />;
}
