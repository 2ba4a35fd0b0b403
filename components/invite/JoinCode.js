import { CodeCells } from './CodeCells.js';

/** A read-only join code, which screen readers spell out. */
export function JoinCode({ code, ...cellProps }) {
  return (
    <CodeCells
      accessible
      role="img"
      aria-label={`Join code ${[...code].join(' ')}`}
      code={code}
      {...cellProps}
    />
  );
}
