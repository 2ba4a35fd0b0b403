import { HOUR_MS } from '../../functions/contract/time.js';
import { usePlatform } from '../../global/platformContext.js';
import { useServices } from '../../global/servicesContext.js';
import { Notice } from '../ui/Notice.js';

export function PlannedStartField({ valueMs, onChange }) {
  const { DateTimeField } = usePlatform();
  const { clock } = useServices();

  return (
    <>
      <DateTimeField label="Planned start" mode="datetime" valueMs={valueMs} onChange={onChange} />
      {valueMs < clock.now() - HOUR_MS && (
        <Notice tone="warning" message="This time has passed, so nobody will get a reminder." />
      )}
    </>
  );
}
