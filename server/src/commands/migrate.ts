import { migrateDatabase } from '../database/migrateDatabase.ts';
import { databaseSettingsSchema, parseSettings } from '../settings.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const { DATABASE_URL } = parseSettings(databaseSettingsSchema, process.env);
  const migrationNames = await migrateDatabase(DATABASE_URL);
  console.log(
    migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}.` : 'No pending migration.',
  );
});
