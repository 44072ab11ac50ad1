import { controls, DEFAULTS } from './controls';
import { APP_FOLDER, whenMissing } from './stand-ins/private-files/handles';

const PENDING = 'reset-pending';

/** Reloads first and erases after, so that no running app writes into the emptied folder. */
export const resetToFreshInstall = () => {
  sessionStorage.setItem(PENDING, 'yes');
  location.replace('/');
};

const removeAppFolder = async (triesLeft = 30): Promise<void> => {
  const root = await navigator.storage.getDirectory();
  try {
    await root.removeEntry(APP_FOLDER, { recursive: true }).catch(whenMissing(undefined));
  } catch (error) {
    if (triesLeft === 0) throw error;
    // The last page's Workers can hold a file for a moment longer.
    await new Promise(resolve => setTimeout(resolve, 100));
    return removeAppFolder(triesLeft - 1);
  }
};

/** Backups stay, as they do when the app is removed from a phone. */
export const finishReset = async () => {
  if (!sessionStorage.getItem(PENDING)) return;
  await removeAppFolder();
  localStorage.clear();
  controls.setState(DEFAULTS);
  sessionStorage.removeItem(PENDING);
};
