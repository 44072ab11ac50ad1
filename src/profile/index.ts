export { saveProfile } from './actions/save-profile.action';
export { profileFile, profileSpec, readProfile } from './api/profile.api';
export { changeSettings, loadSettings, settingsOf } from './store/settings.store';
