import { StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';
import { formatDateTime, formatPercent, getInitials } from '../../shared/domain/format.js';
import { joinDetails } from '../trips/tripText.js';
import { Avatar } from '../ui/Avatar.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { IconButton } from '../ui/IconButton.js';
import { Text } from '../ui/Text.js';
import { formatReadinessKeys } from './memberStatus.js';

function getBadge({ contact, isReady, readinessRatio }) {
  if (contact?.isSharing) return { label: 'Sharing', tone: 'success' };
  if (contact) return { label: 'No update', tone: 'warning' };
  if (readinessRatio === null) return { label: 'Not checked', tone: 'neutral' };
  if (isReady) return { label: 'Ready', tone: 'success' };
  return { label: `${formatPercent(readinessRatio)} ready`, tone: 'warning' };
}

/** `status` is an entry of `getMemberStatuses`. `onRemove` is absent unless removal is allowed. */
export function MemberCard({ status, onRemove }) {
  const { member, isSelf, contact, checkedAt, missingKeys } = status;
  const details = joinDetails(
    isSelf && 'You',
    member.role === 'organizer' && 'Organizer',
    contact ? contact.text : !isSelf && checkedAt && `As of ${formatDateTime(checkedAt)}`,
  );

  return (
    <Card isPadded style={styles.card}>
      <Avatar
        initials={getInitials(member.label)}
        color={member.color}
        isHollow={contact?.isSharing === false}
      />
      <View accessible style={styles.texts}>
        <View style={styles.nameRow}>
          <Text variant="label" style={styles.name}>
            {member.label}
          </Text>
          <Badge {...getBadge(status)} />
        </View>
        {missingKeys.length > 0 && (
          <Text variant="metadata" color="warning">
            Needs {formatReadinessKeys(missingKeys)}
          </Text>
        )}
        {details !== '' && <Text variant="metadata">{details}</Text>}
      </View>
      {onRemove && (
        <IconButton
          icon="account-remove-outline"
          label={`Remove ${member.label}`}
          color="secondaryText"
          onPress={onRemove}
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
