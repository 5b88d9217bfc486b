import which from 'which';

const PREREQUISITES = {
  java: 'Java 17 or later, which runs the Firestore emulator',
  firebase: 'the Firebase CLI: npm install --global firebase-tools@14',
};

/** Ends the process with a list of the programs that are missing from PATH. */
export function checkPrerequisites() {
  const missing = Object.entries(PREREQUISITES).filter(
    ([command]) => !which.sync(command, { nothrow: true }),
  );
  for (const [command, description] of missing) {
    console.error(`The command "${command}" was not found. Install ${description}`);
  }
  if (missing.length > 0) process.exit(1);
}
