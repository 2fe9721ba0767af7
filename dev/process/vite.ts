import type {BrowserSettings} from '../browser/BrowserSettings';
import {LOOPBACK_HOST} from '../ports';
import {waitForHttpServer} from './httpServers';
import {CommandError} from './runCommand';
import {runProgram} from './runProgram';

export async function runVite(
  viteArguments: string[],
  settings: BrowserSettings,
): Promise<void> {
  const hasSucceeded = await runProgram(
    'vite',
    [
      ...viteArguments,
      '--config=dev/browser/vite.config.mts',
      '--logLevel=error',
      '--clearScreen=false',
    ],
    {VITE_BROWSER_SETTINGS: JSON.stringify(settings)},
  );
  if (!hasSucceeded) {
    throw new CommandError(`vite ${viteArguments[0]} failed.`);
  }
}

/** Runs `vite dev` or `vite preview` on `ports.app` until the command ends. */
export async function startViteServer(
  viteArguments: string[],
  settings: BrowserSettings,
): Promise<void> {
  const port = settings.ports.app;
  await Promise.race([
    runVite(
      [
        ...viteArguments,
        `--host=${LOOPBACK_HOST}`,
        `--port=${port}`,
        '--strictPort',
      ],
      settings,
    ),
    waitForHttpServer(port),
  ]);
}
