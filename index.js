// First, since ids are drawn from it.
import 'react-native-get-random-values';
import { billing } from '@asfound/store-billing';
import { AppRegistry } from 'react-native';
import { archive } from '@/lib/archive/archive.module';
import { backupFolder } from '@/lib/backup-folder/backup-folder.module';
import { camera } from '@/lib/camera/camera.module';
import { clock } from '@/lib/clock/clock.module';
import { compass } from '@/lib/compass/compass.module';
import { disk } from '@/lib/disk/disk.module';
import { files } from '@/lib/files/files.module';
import { graphics } from '@/lib/graphics/graphics.module';
import { haptics } from '@/lib/haptics/haptics.module';
import { imagePicker } from '@/lib/image-picker/image-picker.module';
import { location } from '@/lib/location/location.module';
import { settings } from '@/lib/settings/settings.module';
import { share } from '@/lib/share/share.module';
import { speech } from '@/lib/speech/speech.module';
import { system } from '@/lib/system/system.module';
import { App } from './App';
import { name } from './app.json';

const services = {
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

const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(name, () => PhoneApp);
