import { StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';
import { MemberAvatar } from '../team/MemberAvatar.js';
import { useOwnMemberId } from '../team/useOwnMemberId.js';
import { joinDetails } from '../trips/tripText.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { IconButton } from '../ui/IconButton.js';
import { Text } from '../ui/Text.js';

/** `onRemove` is offered for current members other than this phone's own. */
export function MemberCard({ member, badge, warning, detail, isHollow, onRemove }) {
  const isSelf = member.memberId === useOwnMemberId();
  const details = joinDetails(isSelf && 'You', member.role === 'organizer' && 'Organizer', detail);

  return (
    <Card isPadded style={styles.card}>
      <MemberAvatar label={member.label} color={member.color} isFresh={!isHollow} />
      <View accessible style={styles.texts}>
        <View style={styles.nameRow}>
          <Text variant="label" style={styles.name}>
            {member.label}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
        {warning && (
          <Text variant="metadata" color="warning">
            {warning}
          </Text>
        )}
        {details !== '' && <Text variant="metadata">{details}</Text>}
      </View>
      {onRemove && !isSelf && member.leftAt === null && (
        <IconButton
          icon="account-remove-outline"
          label={`Remove ${member.label}`}
          color="secondaryText"
          onPress={() => onRemove(member)}
          style={styles.removeButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1, maxWidth: '100%' },
  removeButton: { marginHorizontal: -spacing.sm },
});
