import type { Services } from '@/interfaces';
import { archive } from './stand-ins/archive';
import { backupFolder } from './stand-ins/backup-folder';
import { billing } from './stand-ins/billing';
import { camera } from './stand-ins/camera';
import { clock } from './stand-ins/clock';
import { compass } from './stand-ins/compass';
import { disk } from './stand-ins/disk';
import { files } from './stand-ins/files';
import { graphics } from './stand-ins/graphics';
import { haptics } from './stand-ins/haptics';
import { imagePicker } from './stand-ins/image-picker';
import { location } from './stand-ins/location';
import { settings } from './stand-ins/settings';
import { share } from './stand-ins/share';
import { speech } from './stand-ins/speech';
import { system } from './stand-ins/system';

export const services: Services = {
  archive,
  backupFolder,
  billing,
  camera,
  clock,
  compass,
  disk,
  files,
  graphics,
  haptics,
  imagePicker,
  location,
  settings,
  share,
  speech,
  system,
};

declare global {
  interface Window {
    /** For the console and the journeys, to look at or spoil what the app has stored. */
    services: Services;
  }
}

window.services = services;
