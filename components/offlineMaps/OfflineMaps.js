import sumBy from 'lodash/sumBy.js';
import { useEffect, useState } from 'react';

import { usePlatform } from '../../global/platformContext.js';
import { useServices, useServiceState } from '../../global/servicesContext.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { formatBytes, formatCount } from '../../shared/domain/format.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { Columns } from '../ui/Columns.js';
import { EmptyState } from '../ui/EmptyState.js';
import { FieldError } from '../ui/FieldError.js';
import { Screen } from '../ui/Screen.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';
import { DownloadPanel } from './DownloadPanel.js';
import { PackageList } from './PackageList.js';
import { TransferStatus } from './TransferStatus.js';
import { TripCoverageList } from './TripCoverageList.js';

function getSubtitle(packages) {
  if (packages.length === 0) return 'Maps that need no signal';
  return `${formatCount(packages.length, 'map')} · ${formatBytes(sumBy(packages, 'sizeBytes'))}`;
}

export function OfflineMaps({ onBack }) {
  const platform = usePlatform();
  const { mapPackages } = useServices();
  const packages = useServiceState('mapPackages', (state) => state.packages);
  const hasTransfer = useServiceState('mapPackages', (state) => state.transfer !== null);
  const transferError = useServiceState('mapPackages', (state) => state.transferError);
  const [isDownloadPanelVisible, setIsDownloadPanelVisible] = useState(false);
  const addition = useAsyncAction((addPackage) => addPackage());
  const error = addition.error ?? transferError;

  // An error that the user has seen does not return with the screen.
  useEffect(() => mapPackages.clearTransferError, [mapPackages]);

  async function importFile() {
    const pickedFile = await platform.pickFile();
    if (pickedFile) await mapPackages.importPackage(pickedFile);
  }

  function startDownload(link) {
    setIsDownloadPanelVisible(false);
    addition.run(() => mapPackages.downloadPackage(link));
  }

  const footer = (
    <>
      <FieldError message={getUserMessage(error)} />
      <ButtonRow>
        <Button
          icon="file-import-outline"
          label="Import file"
          isDisabled={hasTransfer}
          onPress={() => addition.run(importFile)}
        />
        <Button
          variant="secondary"
          icon="download"
          label="Download"
          isDisabled={hasTransfer}
          onPress={() => setIsDownloadPanelVisible(true)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title="Offline maps"
      subtitle={getSubtitle(packages)}
      onBack={onBack}
      footer={footer}
      isFullWidth
    >
      {packages.length === 0 && !hasTransfer ? (
        <EmptyState
          icon="map-outline"
          title="No offline maps yet"
          message="Add an MBTiles file of your hiking area to see its paths, water and terrain. Map publishers offer them, and Mobile Atlas Creator and QGIS make them."
        />
      ) : (
        <Columns
          first={
            <>
              <TransferStatus />
              <PackageList />
            </>
          }
          second={<TripCoverageList />}
        />
      )}
      <DownloadPanel
        isVisible={isDownloadPanelVisible}
        onSubmit={startDownload}
        onClose={() => setIsDownloadPanelVisible(false)}
      />
    </Screen>
  );
}
