import {buildApp, PLATFORMS} from './buildApp';
import {buildFunctions} from './buildFunctions';
import {runScript} from './runScript';

runScript(async () => {
  await buildFunctions();
  console.log('functions: build/functions');
  if (process.argv.includes('--functions-only')) {
    return;
  }
  // The Hermes compiler is single-threaded, so the platforms build in parallel.
  await Promise.all(
    PLATFORMS.map(async platform => {
      const sizeBytes = await buildApp(platform);
      console.log(`${platform}: ${sizeBytes} bytes of Hermes bytecode`);
    }),
  );
});
