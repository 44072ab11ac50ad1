export { BackupReminder } from './components/BackupReminder';
