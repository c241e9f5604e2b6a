import { config as loadDotenv } from 'dotenv';
import { SettingsError } from './settings';

/** Loads `.env` from the working directory and runs `main`. A SettingsError ends the process with its message alone. */
export function runEntryPoint(main: () => Promise<void>): void {
  loadDotenv({ quiet: true });
  main().catch((error: unknown) => {
    console.error(error instanceof SettingsError ? error.message : error);
    process.exit(1);
  });
}
