import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Services } from '@/interfaces';
import { tempFolder } from '../support/temp-folder';
import { createArchive } from './archive';
import { createBackupFolder } from './backup-folder';
import { createBilling } from './billing';
import { createCamera } from './camera';
import { createClock } from './clock';
import { createCompass } from './compass';
import { createDisk } from './disk';
import { withFaults } from './faults';
import { createFiles } from './files';
import { createGraphics } from './graphics';
import { createHaptics } from './haptics';
import { createImagePicker } from './image-picker';
import { createLocation } from './location';
import { createSettings } from './settings';
import { createShare } from './share';
import { createSpeech } from './speech';
import { createSystem } from './system';

/**
 * A fresh install, or with an earlier one's `root` a relaunch: the same files, settings and backups.
 * `root` is the file service's own folder, and the other two lie beside it.
 */
export const createTestServices = ({ root = join(tempFolder(), 'app') } = {}) => {
  const { files, faults } = withFaults(createFiles(root));
  const clock = createClock();
  const backupFolder = createBackupFolder(files);
  mkdirSync(`${root}-backups`, { recursive: true });
  backupFolder.set({ directory: `${root}-backups` });

  const services = {
    archive: createArchive(files),
    backupFolder,
    billing: createBilling(),
    camera: createCamera(files),
    clock,
    compass: createCompass(),
    disk: createDisk(),
    files,
    graphics: createGraphics(files),
    haptics: createHaptics(),
    imagePicker: createImagePicker(files),
    location: createLocation(clock),
    settings: createSettings(`${root}-settings`, faults.refuseIfDead),
    share: createShare(files),
    speech: createSpeech(),
    system: createSystem(),
  } satisfies Services;

  return { ...services, root, faults };
};
