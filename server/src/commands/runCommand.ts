import { existsSync } from 'node:fs';

import pg from 'pg';

import { CommandError } from '../CommandError.ts';
import { InputError } from '../import/InputError.ts';

const ENVIRONMENT_FILE = '.env';

const isSystemError = (error: unknown): error is NodeJS.ErrnoException =>
  error instanceof Error && 'syscall' in error;

/** Loads `.env`, runs `command`, and prints a stack trace only for a failure that is a bug. */
export const runCommand = async (command: () => Promise<void>): Promise<void> => {
  if (existsSync(ENVIRONMENT_FILE)) {
    process.loadEnvFile(ENVIRONMENT_FILE);
  }
  try {
    await command();
  } catch (error) {
    if (error instanceof CommandError || error instanceof InputError || isSystemError(error)) {
      console.error(error.message);
    } else if (error instanceof pg.DatabaseError) {
      console.error(`PostgreSQL refused a statement: ${error.message}. ${error.detail ?? ''}`);
    } else {
      console.error(error);
    }
    process.exitCode = 1;
  }
};
