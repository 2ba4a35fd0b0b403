import { useServiceState } from '../../global/servicesContext.js';
import { getInitials } from '../../shared/domain/format.js';
import { Avatar } from '../ui/Avatar.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';

export function ProfileCard({ onPress }) {
  const profile = useServiceState('settings', (state) => state.profile);

  // "Delete all my data" clears the profile while Settings is still animating out.
  if (!profile) return null;

  return (
    <Card>
      <ListRow
        leading={<Avatar initials={getInitials(profile.displayName)} color={profile.color} />}
        title={profile.displayName}
        subtitle="Change name and color"
        onPress={onPress}
      />
    </Card>
  );
}
