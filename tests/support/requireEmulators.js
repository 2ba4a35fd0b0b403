// Without these variables the Admin SDK would look for credentials and use a real project.
for (const name of ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST']) {
  if (!process.env[name]) {
    throw new Error(`${name} is not set. Run this test through scripts/withEmulators.js.`);
  }
}
