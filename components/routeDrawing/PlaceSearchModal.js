import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layouts, spacing } from '../../global/theme.js';
import { parseCoordinates } from '../../shared/domain/coordinates.js';
import { formatCoordinates } from '../../shared/domain/format.js';
import { FullScreenModal } from '../map/FullScreenModal.js';
import { joinDetails } from '../trips/tripText.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { TextField } from '../ui/TextField.js';
import { usePlaceSearch } from './usePlaceSearch.js';

const MAX_QUERY_LENGTH = 500;

function getNoResultMessage(query, { hasFailed }) {
  if (hasFailed) return 'The place search is not available. Enter coordinates instead.';
  if (/\d/.test(query)) return 'Enter latitude, then longitude, such as 46.67492, 8.00321.';
  if (!/[a-z]/i.test(query)) return 'Towns are listed in Latin letters, such as Kyoto or Sofia.';
  return 'No town or village found. Peaks and trails are not listed, so try the nearest town.';
}

/** Adds the coordinates when the name and the region alone do not identify `place`. */
function getPlaceSubtitle(place, places) {
  const isAmbiguous = places.some(
    (other) => other !== place && other.name === place.name && other.region === place.region,
  );
  return joinDetails(
    place.region,
    isAmbiguous && `${place.lat.toFixed(2)}, ${place.lon.toFixed(2)}`,
  );
}

export function PlaceSearchModal({ onShowPoint, onAddPoint, onClose }) {
  const { bottom } = useSafeAreaInsets();
  const [text, setText] = useState('');
  const point = parseCoordinates(text);
  const query = point ? '' : text.trim();
  const search = usePlaceSearch(query);
  const hasNoResult = query.length > 1 && !search.isPending && search.places.length === 0;

  return (
    <FullScreenModal title="Find a place" onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          layouts.readableColumn,
          { paddingBottom: bottom + spacing.lg },
        ]}
      >
        <TextField
          label="Town or coordinates"
          placeholder="Grindelwald, or 46.675, 8.003"
          hint="Works without a connection."
          error={hasNoResult ? getNoResultMessage(query, search) : null}
          value={text}
          onChangeText={setText}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
        />
        {point && (
          <Card>
            <ListRow
              icon="map-marker-plus"
              title="Add a waypoint here"
              subtitle={formatCoordinates(point)}
              onPress={() => onAddPoint(point)}
            />
            <ListRow icon="map-search" title="Show on the map" onPress={() => onShowPoint(point)} />
          </Card>
        )}
        {!point && search.places.length > 0 && (
          <Card>
            {search.places.map((place, index) => (
              <ListRow
                key={index}
                icon="map-marker-outline"
                title={place.name}
                subtitle={getPlaceSubtitle(place, search.places)}
                onPress={() => onShowPoint(place)}
              />
            ))}
          </Card>
        )}
      </ScrollView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
});
