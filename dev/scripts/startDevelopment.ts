import path from 'node:path';
import {restoreSessions} from '../backend/restoreSessions';
import {getLogFile, startEmulators} from '../backend/startEmulators';
import {findSignInCode, type Mail} from '../inbox/mail';
import {startInbox} from '../inbox/startInbox';
import {ROOT_DIRECTORY} from '../paths';
import {DEVELOPMENT_PORTS as ports, getLoopbackUrl} from '../ports';
import {parseFlag} from '../process/parseFlag';
import {
  assertEmulatorsInstalled,
  assertPortsFree,
} from '../process/prerequisites';
import {runCommand} from '../process/runCommand';
import {startViteServer} from '../process/vite';
import {SAMPLE_FUND, SAMPLE_MEMBERS} from '../sample/sampleFund';
import {seedSampleFund} from '../sample/seedSampleFund';
import {
  DATA_DIRECTORY,
  deleteDataSet,
  DEVELOPMENT_DIRECTORY,
  hasSavedDataSet,
  openDataSet,
} from './dataSet';

const projectDirectory = path.join(DEVELOPMENT_DIRECTORY, 'emulators');

function printSignInCode(mail: Mail): void {
  console.log(
    `Sign-in code for ${mail.to.join(', ')}: ${findSignInCode(mail)}`,
  );
}

function printAddresses(): void {
  const {amara, ben, carmen} = SAMPLE_MEMBERS;
  console.log(`
Tallypot is running. Ctrl-C stops it and saves the data.

  App            ${getLoopbackUrl(ports.app)}/
  Second person  ${getLoopbackUrl(ports.app)}/?device=2
  Mail inbox     ${getLoopbackUrl(ports.inbox)}/
  Emulator log   ${path.relative(ROOT_DIRECTORY, getLogFile(projectDirectory))}

Sign in with any address, or as a member of the sample fund "${SAMPLE_FUND.name}":

  ${amara.email} (organizer)
  ${ben.email}
  ${carmen.email}

Sign-in codes appear here and in the inbox.
`);
}

runCommand(async () => {
  const isFresh = parseFlag('--fresh');
  assertEmulatorsInstalled();
  await assertPortsFree(ports);

  const needsSeeding = isFresh || !hasSavedDataSet();
  if (needsSeeding) {
    deleteDataSet();
  }

  console.log('Starting the Firebase emulators…');
  const inbox = await startInbox(ports);
  const emulators = await startEmulators({
    projectDirectory,
    ports,
    dataDirectory: DATA_DIRECTORY,
  });
  if (needsSeeding) {
    console.log('Creating the sample fund…');
    await seedSampleFund(ports);
  } else {
    await restoreSessions(ports);
  }
  await startViteServer(['dev'], {ports, dataSetId: openDataSet()});

  inbox.onMail(printSignInCode);
  printAddresses();
  return emulators.waitForCrash();
});
