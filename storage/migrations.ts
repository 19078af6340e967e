import type { SqlDriver } from "@/services/types";

const WORLD_ID = "worldId TEXT NOT NULL REFERENCES worlds (id) ON DELETE CASCADE";

/** Entry N upgrades schema version N to N + 1. Never edit a released entry; append a new one. */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE worlds (
    id TEXT NOT NULL PRIMARY KEY, name TEXT, createdAt TEXT NOT NULL, openedAt TEXT NOT NULL
  );
  CREATE TABLE plans (
    ${WORLD_ID}, id TEXT NOT NULL, name TEXT NOT NULL, mode TEXT NOT NULL, objective TEXT NOT NULL,
    targets TEXT NOT NULL, power TEXT NOT NULL, selectedRecipeIds TEXT NOT NULL, extractors TEXT NOT NULL,
    suppliedInputs TEXT NOT NULL, maximization TEXT NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL,
    PRIMARY KEY (worldId, id)
  );
  CREATE INDEX plansByUpdatedAt ON plans (worldId, updatedAt);
  CREATE TABLE overrides (
    ${WORLD_ID}, planId TEXT NOT NULL, recipeId TEXT NOT NULL, itemId TEXT NOT NULL, isPinned INTEGER NOT NULL,
    clockPct REAL NOT NULL, somersloops INTEGER NOT NULL, batchMachineCount INTEGER NOT NULL,
    PRIMARY KEY (worldId, planId, recipeId)
  );
  CREATE TABLE drafts (
    ${WORLD_ID}, planId TEXT NOT NULL, suggestedName TEXT, definition TEXT NOT NULL, updatedAt TEXT NOT NULL,
    PRIMARY KEY (worldId, planId)
  );
  CREATE TABLE builtSteps (
    ${WORLD_ID}, planId TEXT NOT NULL, stepId TEXT NOT NULL,
    PRIMARY KEY (worldId, planId, stepId)
  );
  CREATE TABLE collected (
    ${WORLD_ID}, pointId TEXT NOT NULL, collectedAt TEXT NOT NULL, source TEXT NOT NULL,
    PRIMARY KEY (worldId, pointId)
  );
  CREATE TABLE claims (
    ${WORLD_ID}, pointId TEXT NOT NULL, minerTier INTEGER, clockPct REAL NOT NULL, claimedAt TEXT NOT NULL,
    source TEXT NOT NULL,
    PRIMARY KEY (worldId, pointId)
  );
  CREATE TABLE unlocks (
    ${WORLD_ID}, unlockableId TEXT NOT NULL, unlocked INTEGER NOT NULL, source TEXT NOT NULL,
    PRIMARY KEY (worldId, unlockableId)
  );
  CREATE TABLE deliveries (
    ${WORLD_ID}, phaseId TEXT NOT NULL, itemId TEXT NOT NULL, amount INTEGER NOT NULL, source TEXT NOT NULL,
    PRIMARY KEY (worldId, phaseId, itemId)
  );
  CREATE TABLE marker (
    ${WORLD_ID} PRIMARY KEY, x REAL NOT NULL, y REAL NOT NULL, z REAL NOT NULL, setAt TEXT NOT NULL
  );
  CREATE TABLE worldSettings (
    ${WORLD_ID} PRIMARY KEY, recipeCostMultiplier REAL NOT NULL, powerConsumptionMultiplier REAL NOT NULL,
    elevatorCostMultiplier REAL NOT NULL
  );
  CREATE TABLE nodeOverrides (
    ${WORLD_ID}, pointId TEXT NOT NULL, resourceId TEXT, purity TEXT,
    PRIMARY KEY (worldId, pointId)
  );
  CREATE TABLE collectingRun (
    ${WORLD_ID} PRIMARY KEY, pointTypes TEXT NOT NULL, stopPointIds TEXT NOT NULL, skippedPointIds TEXT NOT NULL,
    startedAt TEXT NOT NULL
  );
  CREATE TABLE saveLink (
    ${WORLD_ID} PRIMARY KEY, saveIdentifier TEXT NOT NULL, playDurationSec INTEGER NOT NULL, savedAt TEXT NOT NULL,
    fileHash TEXT NOT NULL
  );
  CREATE TABLE importSnapshot (
    ${WORLD_ID} PRIMARY KEY, id TEXT NOT NULL, fileName TEXT NOT NULL, fileHash TEXT NOT NULL,
    sessionName TEXT NOT NULL, importedAt TEXT NOT NULL, applied INTEGER NOT NULL, createdWorld INTEGER NOT NULL,
    changes TEXT NOT NULL
  );
  `,
];

export class NewerDatabaseError extends Error {}

export async function migrateDatabase(driver: SqlDriver): Promise<void> {
  const [versionRow] = await driver.query("PRAGMA user_version", []);
  const storedVersion = Number(versionRow?.user_version);
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(`Schema version is ${storedVersion}; expected at most ${MIGRATIONS.length}.`);
  }
  if (storedVersion === MIGRATIONS.length) return;
  await driver.runTransaction(async () => {
    for (const migration of MIGRATIONS.slice(storedVersion)) await driver.executeScript(migration);
    await driver.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
