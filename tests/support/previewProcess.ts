import {startPreview} from '../../dev/preview/startPreview';

startPreview({mode: 'test'}).then(preview => {
  process.once('disconnect', () => preview.stop().then(() => process.exit()));
  process.send(preview.url);
});
