import chunk from 'lodash/chunk.js';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../global/theme.js';
import { GridRow } from '../ui/GridRow.js';
import { useIsWide } from '../ui/useIsWide.js';
import { useTabBarInset } from '../ui/useTabBarInset.js';
import { MemberCard } from './MemberCard.js';
import { getMemberCards } from './memberCards.js';
import { MemberListNotice } from './MemberListNotice.js';
import { useMemberStatuses } from './useMemberStatuses.js';

/** `onRemove` receives a member, and is absent unless removal is allowed. */
export function MemberList({ trip, onRemove }) {
  const statuses = useMemberStatuses(trip);
  const columnCount = useIsWide() ? 2 : 1;
  const paddingBottom = useTabBarInset() + spacing.lg;

  return (
    <FlatList
      data={chunk(getMemberCards(trip, statuses), columnCount)}
      keyExtractor={(rowCards) => rowCards[0].member.memberId}
      renderItem={({ item: rowCards }) => (
        <GridRow columnCount={columnCount} style={styles.row}>
          {rowCards.map((card) => (
            <MemberCard key={card.member.memberId} {...card} onRemove={onRemove} />
          ))}
        </GridRow>
      )}
      ListHeaderComponent={<MemberListNotice trip={trip} statuses={statuses} style={styles.row} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  row: { marginBottom: spacing.sm },
});
