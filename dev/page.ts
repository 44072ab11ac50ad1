import './controls';
import { prepareFiles } from './prepare-browser';
import { finishReset } from './reset';

const NARROWEST_WITH_FRAME = 900;

const showAppAlone = () => import('./main');
const showFrame = () => import('./frame/main');

if (new URLSearchParams(location.search).has('bare') || innerWidth < NARROWEST_WITH_FRAME) {
  void showAppAlone();
} else {
  // Without a file system there is nothing to frame, and the app's own page says why.
  void prepareFiles().then(() => finishReset().then(showFrame), showAppAlone);
}
