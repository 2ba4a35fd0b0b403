import { Columns } from '../ui/Columns.js';
import { Screen } from '../ui/Screen.js';
import { HelpDetails } from './HelpDetails.js';

/** Sets the state of the SOS (`children`) above or beside the details for getting help. */
export function SosLayout({ trip, sos, onOpenHelp, children, ...screenProps }) {
  return (
    <Screen isFullWidth {...screenProps}>
      <Columns
        first={children}
        second={<HelpDetails trip={trip} sos={sos} onOpenHelp={onOpenHelp} />}
      />
    </Screen>
  );
}
