import { formatAge } from '../../shared/domain/format.js';
import { WatchText } from './WatchText.js';

export function SummaryAge({ summaryAgeMs, linkStatus }) {
  const ageText = `${formatAge(summaryAgeMs)} ago`;

  return (
    <WatchText
      aria-label={`Updated ${ageText}`}
      variant="badge"
      color={linkStatus === 'connected' ? 'secondaryText' : 'warning'}
    >
      {ageText}
    </WatchText>
  );
}
