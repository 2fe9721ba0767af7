import {resolve} from 'node:path';

/** npm runs scripts in the project root and keeps the caller's directory in INIT_CWD. */
export function resolvePathArgument(filePath: string): string {
  return resolve(process.env.INIT_CWD ?? '', filePath);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
