export { backUp } from './actions/back-up.action';
export { finishTransfers } from './actions/finish-transfers.action';
export { openBackup, restoreBackup } from './actions/restore.action';
export { listBackups } from './api/folder.api';
