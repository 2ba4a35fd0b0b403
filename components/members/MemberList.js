import chunk from 'lodash/chunk.js';
import sortBy from 'lodash/sortBy.js';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../global/theme.js';
import { GridRow } from '../ui/GridRow.js';
import { useIsWide } from '../ui/useIsWide.js';
import { useTabBarInset } from '../ui/useTabBarInset.js';
import { MemberCard } from './MemberCard.js';
import { useMemberStatuses } from './useMemberStatuses.js';

/** Lists the current members, problems first. `onRemove` receives a member. */
export function MemberList({ trip, header, onRemove }) {
  const statuses = sortBy(useMemberStatuses(trip), ['contact.isSharing', 'isReady']);
  const columnCount = useIsWide() ? 2 : 1;
  const paddingBottom = useTabBarInset() + spacing.lg;

  return (
    <FlatList
      data={chunk(statuses, columnCount)}
      keyExtractor={(rowStatuses) => rowStatuses[0].member.memberId}
      renderItem={({ item: rowStatuses }) => (
        <GridRow columnCount={columnCount} style={styles.row}>
          {rowStatuses.map((status) => (
            <MemberCard
              key={status.member.memberId}
              status={status}
              onRemove={onRemove && !status.isSelf ? () => onRemove(status.member) : undefined}
            />
          ))}
        </GridRow>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.row}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  row: { marginBottom: spacing.sm },
});
