function requireVariable(name, value) {
  if (!value) {
    throw new Error(`${name} is not set. Copy .env.example to .env, fill it in and rebuild.`);
  }
  return value;
}

/** Expo inlines a variable only where the source spells out `process.env.EXPO_PUBLIC_NAME`. */
export function readFirebaseConfig() {
  return {
    apiKey: requireVariable(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: requireVariable(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
    appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  };
}
