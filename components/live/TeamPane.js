import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';
import { ClusterPane } from '../team/ClusterPane.js';
import { MemberPane } from '../team/MemberPane.js';
import { OwnStatusSection } from '../team/OwnStatusSection.js';
import { ProgressPane } from '../team/ProgressPane.js';
import { TeamList } from '../team/TeamList.js';
import { TeamToolbar } from '../team/TeamToolbar.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { LiveNotices } from './LiveNotices.js';

function renderDetailPane({ trip, team, selection }) {
  const { memberId, subview } = selection;
  if (memberId) {
    return (
      <MemberPane
        key={memberId}
        trip={trip}
        team={team}
        memberId={memberId}
        focusedAlert={selection.alert}
        onClose={selection.clearMember}
      />
    );
  }
  if (!subview) return null;

  const paneProps = {
    team,
    onSelectMember: selection.selectMember,
    onClose: selection.closeSubview,
  };
  return subview.type === 'cluster' ? (
    <ClusterPane memberIds={subview.memberIds} {...paneProps} />
  ) : (
    <ProgressPane trip={trip} {...paneProps} />
  );
}

/** The team list. It stays mounted under a detail pane, and so keeps its scroll position. */
export function TeamPane({ trip, team, selection }) {
  const navigation = useNavigation();
  const detailPane = renderDetailPane({ trip, team, selection });
  const openTrip = () => navigation.navigate('TripDetail', { tripId: trip.id });

  return (
    <View style={styles.fill}>
      <View aria-hidden={detailPane !== null} style={styles.fill}>
        <TeamList
          teammates={team.teammates}
          ownPosition={team.self.position}
          onSelectMember={selection.selectMember}
          ListHeaderComponent={
            <View style={styles.header}>
              <LiveNotices trip={trip} team={team} />
              <View style={styles.toolbar}>
                <TeamToolbar trip={trip} team={team} onShowProgress={selection.showProgress} />
              </View>
            </View>
          }
          ListEmptyComponent={
            <Card>
              <ListRow
                icon="account-plus-outline"
                title="No teammates yet"
                subtitle="Nobody gets your alerts or SOS. Share the join code."
                onPress={openTrip}
              />
            </Card>
          }
          ListFooterComponent={
            <OwnStatusSection
              trip={trip}
              self={team.self}
              onSelectMember={selection.selectMember}
              onOpenTrip={openTrip}
            />
          }
        />
      </View>
      {detailPane}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.sm, paddingTop: spacing.sm },
  // The toolbar's touch targets already have padding of their own.
  toolbar: { marginTop: -spacing.sm },
});
