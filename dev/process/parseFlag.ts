import {CommandError} from './runCommand';

/** Returns whether `flag` was passed, and rejects every other argument. */
export function parseFlag(flag: string): boolean {
  const commandArguments = process.argv.slice(2);
  const unknownArgument = commandArguments.find(argument => argument !== flag);
  if (unknownArgument !== undefined) {
    throw new CommandError(
      `Unknown argument ${unknownArgument}: the only option is ${flag}.`,
    );
  }
  return commandArguments.includes(flag);
}
