import which from 'which';

const NAMES_BY_COMMAND = {
  java: 'Java, which runs the Firestore emulator',
  firebase: 'the Firebase CLI',
};

/** Exits with a message for each missing program that the emulators need. */
export function checkPrerequisites() {
  const missingCommands = Object.keys(NAMES_BY_COMMAND).filter(
    (command) => !which.sync(command, { nothrow: true }),
  );
  for (const command of missingCommands) {
    console.error(`"${command}" is not on PATH. Install ${NAMES_BY_COMMAND[command]}.`);
  }
  if (missingCommands.length > 0) process.exit(1);
}
