import {randomUUID} from 'node:crypto';
import {existsSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {CACHE_DIRECTORY} from '../paths';

export const DEVELOPMENT_DIRECTORY = path.join(CACHE_DIRECTORY, 'development');
export const DATA_DIRECTORY = path.join(DEVELOPMENT_DIRECTORY, 'data');

const ID_FILE = path.join(DEVELOPMENT_DIRECTORY, 'data-set-id');
const EXPORT_METADATA_FILE = path.join(
  DATA_DIRECTORY,
  'firebase-export-metadata.json',
);
// An export replaces DATA_DIRECTORY, so this file outlives only a crashed run.
const IN_USE_MARKER_FILE = path.join(DATA_DIRECTORY, 'in-use');

/** Whether an earlier run both finished seeding and exported its data. */
export function hasSavedDataSet(): boolean {
  return existsSync(ID_FILE) && existsSync(EXPORT_METADATA_FILE);
}

export function deleteDataSet(): void {
  rmSync(DEVELOPMENT_DIRECTORY, {recursive: true, force: true});
}

/**
 * Marks the data as in use and returns the id that scopes browser storage. The
 * id changes after a crash: browsers would report the lost writes as a rollback.
 */
export function openDataSet(): string {
  if (!existsSync(ID_FILE) || existsSync(IN_USE_MARKER_FILE)) {
    writeFileSync(ID_FILE, randomUUID());
  }
  writeFileSync(IN_USE_MARKER_FILE, '');
  return readFileSync(ID_FILE, 'utf8');
}
