// Writes the drizzle-kit SQL files to one JSON array, which Metro and Jest import without plugins.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const MIGRATION_DIRECTORY = 'client/db/migrations';

const migrations = readdirSync(MIGRATION_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.sql'))
  .sort()
  .map((fileName) => readFileSync(`${MIGRATION_DIRECTORY}/${fileName}`, 'utf8'));

writeFileSync(`${MIGRATION_DIRECTORY}/bundle.json`, `${JSON.stringify(migrations, null, 2)}\n`);
