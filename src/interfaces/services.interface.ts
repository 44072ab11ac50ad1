import type { Billing } from './billing.interface';
import type { CameraService } from './camera.interface';
import type {
  Clock,
  DiskService,
  HapticsService,
  ImagePickerService,
  SettingsService,
  SystemService,
} from './device.interface';
import type { FileService } from './files.interface';
import type { GraphicsService } from './graphics.interface';
import type { CompassService, LocationService } from './sensors.interface';
import type { SpeechService } from './speech.interface';
import type { ArchiveService, BackupFolderService, ShareService } from './transfer.interface';

/** All that the app needs from the device. An entry point builds these and hands them to App. */
export interface Services {
  archive: ArchiveService;
  backupFolder: BackupFolderService;
  billing: Billing;
  camera: CameraService;
  clock: Clock;
  compass: CompassService;
  disk: DiskService;
  files: FileService;
  graphics: GraphicsService;
  haptics: HapticsService;
  imagePicker: ImagePickerService;
  location: LocationService;
  settings: SettingsService;
  share: ShareService;
  speech: SpeechService;
  system: SystemService;
}
