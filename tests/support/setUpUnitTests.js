import failOnConsole from 'jest-fail-on-console';

// Background work logs an error instead of throwing it, which a test would otherwise not notice.
failOnConsole();
