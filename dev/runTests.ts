import {runCommand} from '../scripts/runCommand';
import {runScript} from '../scripts/runScript';
import {startEmulators} from './emulators';

runScript(async addCleanup => {
  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators();
  addCleanup(emulators.stop);
  await runCommand('jest', process.argv.slice(2), {
    env: {...process.env, ...emulators.environment},
  });
});
