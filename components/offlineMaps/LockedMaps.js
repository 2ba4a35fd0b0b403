import { Button } from '../ui/Button.js';
import { Columns } from '../ui/Columns.js';
import { Notice } from '../ui/Notice.js';
import { Screen } from '../ui/Screen.js';
import { PackageList } from './PackageList.js';

export function LockedMaps({ onUnlock, onBack }) {
  return (
    <Screen
      title="Offline maps"
      onBack={onBack}
      isFullWidth
      footer={<Button label="Unlock with Trailkin Plus" onPress={onUnlock} />}
    >
      <Columns
        first={
          <Notice
            tone="warning"
            icon="lock"
            title="Your maps are locked"
            message="They stay on this phone, and appear on the map again once Trailkin Plus is active."
          />
        }
        second={<PackageList onUnlock={onUnlock} />}
      />
    </Screen>
  );
}
