import { FlatList, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../global/theme.js';
import { useNow } from '../../global/useNow.js';
import { Divider } from '../ui/Divider.js';
import { useTabBarInset } from '../ui/useTabBarInset.js';
import { TeamRow } from './TeamRow.js';

/** A virtualized list that looks like one Card. `listProps` go to the FlatList. */
export function TeamList({ teammates, ownPosition, onSelectMember, ...listProps }) {
  const now = useNow();
  const paddingBottom = useTabBarInset() + spacing.lg;

  function renderRow({ item, index }) {
    const isLast = index === teammates.length - 1;
    return (
      <View style={[styles.cell, index === 0 && styles.firstCell, isLast && styles.lastCell]}>
        <TeamRow {...item} ownPosition={ownPosition} now={now} onSelect={onSelectMember} />
        {!isLast && <Divider />}
      </View>
    );
  }

  return (
    <FlatList
      aria-label="Team list"
      data={teammates}
      keyExtractor={(teammate) => teammate.memberId}
      renderItem={renderRow}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  cell: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.border },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
