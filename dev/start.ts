import path from 'node:path';
import {buildRegistrationUrl} from '@foyer/domain/links';
import {BUILD_DIRECTORY} from '../scripts/directories';
import {runScript} from '../scripts/runScript';
import {startInboxPage} from './fakes/inboxPage';
import {LOOPBACK_HOST} from './loopback';
import {startPreview} from './preview/startPreview';
import {seedDemo} from './seed/seedDemo';
import {selectDevPorts} from './selectPorts';
import {startEmulatedBackend} from './startEmulatedBackend';
import {startProcess} from './startProcess';

runScript(async addCleanup => {
  const ports = await selectDevPorts();
  console.log('Starting the Firebase emulators…');
  const {settings, inbox, logPath} = await startEmulatedBackend(
    {ports, watch: true},
    addCleanup,
  );
  const inboxPage = await startInboxPage(ports.inbox, inbox.emails, settings);
  addCleanup(inboxPage.stop);

  console.log('Starting Metro and the preview…');
  const preview = await startPreview({
    mode: 'development',
    port: ports.preview,
    backendSettings: settings,
  });
  addCleanup(preview.stop);
  const metroLogPath = path.join(BUILD_DIRECTORY, 'metro.log');
  addCleanup(
    await startProcess(
      'react-native',
      [
        'start',
        `--host=${LOOPBACK_HOST}`,
        `--port=${ports.metro}`,
        '--no-interactive',
      ],
      {
        logPath: metroLogPath,
        readyPattern: /Welcome to Metro/,
      },
    ),
  );

  console.log('Seeding the demo…');
  const {host, guest, seminar} = await seedDemo(settings);

  console.log(`
Foyer is running. Ctrl-C stops it.

Preview: ${preview.url}
Inbox: ${inboxPage.url}
Metro: http://${LOOPBACK_HOST}:${ports.metro}
Host login: ${host.email} / ${host.password}
Guest login: ${guest.email} / ${guest.password}
Registration link: ${buildRegistrationUrl(settings.publicBaseUrl, seminar.slug)}
Logs: ${path.relative('.', logPath)}, ${path.relative('.', metroLogPath)}`);

  // Runs until a signal arrives.
  await new Promise(() => {});
});
