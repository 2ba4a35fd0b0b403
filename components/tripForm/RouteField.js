import { useMemo, useState } from 'react';

import { useServiceState } from '../../global/servicesContext.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { formatDistance, formatElevation } from '../../shared/domain/format.js';
import { getRouteThumbnail } from '../../shared/domain/routeThumbnail.js';
import { RouteDrawingModal } from '../routeDrawing/RouteDrawingModal.js';
import { RouteThumbnail } from '../trips/RouteThumbnail.js';
import { joinDetails } from '../trips/tripText.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { Card } from '../ui/Card.js';
import { FieldError } from '../ui/FieldError.js';
import { IconButton } from '../ui/IconButton.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';

/** Shows `savedSummary` while `route` is undefined. `gpxImport` is the result of `useGpxImport`. */
export function RouteField({ route, savedSummary, gpxImport, onChange }) {
  const units = useServiceState('settings', (state) => state.units);
  const [isDrawing, setIsDrawing] = useState(false);
  const summary = useMemo(() => {
    if (route === undefined) return savedSummary;
    return route && { ...route, thumbnailPath: getRouteThumbnail(route) };
  }, [route, savedSummary]);

  function replaceRoute(nextRoute) {
    setIsDrawing(false);
    gpxImport.clearError();
    onChange(nextRoute);
  }

  return (
    <Section title="Route">
      {summary ? (
        <Card>
          <ListRow
            leading={<RouteThumbnail path={summary.thumbnailPath} size={48} />}
            title={summary.name}
            subtitle={joinDetails(
              formatDistance(summary.lengthM, units),
              summary.ascentM !== null && `${formatElevation(summary.ascentM, units)} ascent`,
            )}
            trailing={
              <IconButton
                icon="delete-outline"
                label="Remove route"
                color="secondaryText"
                onPress={() => replaceRoute(null)}
              />
            }
          />
        </Card>
      ) : (
        <Text variant="metadata">Without a route there are no off-route alerts.</Text>
      )}
      <ButtonRow>
        <Button
          label="Import GPX"
          icon="file-import-outline"
          variant="secondary"
          isLoading={gpxImport.isPending}
          onPress={gpxImport.run}
        />
        <Button
          label="Draw route"
          icon="draw"
          variant="secondary"
          onPress={() => setIsDrawing(true)}
        />
      </ButtonRow>
      <FieldError message={getUserMessage(gpxImport.error)} />
      <RouteDrawingModal
        isVisible={isDrawing}
        route={route}
        onDone={replaceRoute}
        onClose={() => setIsDrawing(false)}
      />
    </Section>
  );
}
