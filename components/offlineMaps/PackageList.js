import { useState } from 'react';

import { useServices, useServiceState } from '../../global/servicesContext.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { formatBytes } from '../../shared/domain/format.js';
import { MapModal } from '../map/MapModal.js';
import { Card } from '../ui/Card.js';
import { ConfirmPanel } from '../ui/ConfirmPanel.js';
import { Section } from '../ui/Section.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';
import { PackageRow } from './PackageRow.js';

/** With `onUnlock`, the packages are shown locked and a tap on one calls it. */
export function PackageList({ onUnlock }) {
  const { mapPackages } = useServices();
  const packages = useServiceState('mapPackages', (state) => state.packages);
  const [shownPackage, setShownPackage] = useState(null);
  const [packageToDelete, setPackageToDelete] = useState(null);
  const deletion = useAsyncAction(async () => {
    await mapPackages.deletePackage(packageToDelete.id);
    setPackageToDelete(null);
  });

  function cancelDeletion() {
    deletion.clearError();
    setPackageToDelete(null);
  }

  return (
    <>
      {packages.length > 0 && (
        <Section title="On this phone">
          <Card>
            {packages.map((mapPackage) => (
              <PackageRow
                key={mapPackage.id}
                mapPackage={mapPackage}
                isLocked={Boolean(onUnlock)}
                onPress={onUnlock ?? setShownPackage}
                onDelete={setPackageToDelete}
              />
            ))}
          </Card>
        </Section>
      )}
      {shownPackage && (
        <MapModal
          title={shownPackage.name}
          mapState={{ overviewBounds: shownPackage.bounds }}
          onClose={() => setShownPackage(null)}
        />
      )}
      {packageToDelete && (
        <ConfirmPanel
          isVisible
          title="Delete this map?"
          message={`Deleting ${packageToDelete.name} frees ${formatBytes(packageToDelete.sizeBytes)}. To use it again, you have to import or download it again.`}
          confirmLabel="Delete map"
          isDestructive
          isPending={deletion.isPending}
          error={getUserMessage(deletion.error)}
          onConfirm={deletion.run}
          onCancel={cancelDeletion}
        />
      )}
    </>
  );
}
