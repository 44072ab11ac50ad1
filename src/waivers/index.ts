// Templates
export { readTemplates, templatesSpec } from './api/templates.api';
export { templateOrDefault } from './helpers/template.helper';

// Signing and absence
export {
  applyInitials,
  confirmPhotos,
  saveInitials,
  saveSignature,
  saveSignerName,
  saveSignerRole,
} from './actions/fill-waiver.action';
export { recordAbsence } from './actions/record-absence.action';
export { signWaiver } from './actions/sign-waiver.action';
export { discardSnapshot, startSigning } from './actions/start-signing.action';

// The record
export { ensureInkImages } from './actions/ensure-ink-images.action';
export {
  isRecordUnaltered,
  readRecord,
  type CheckedInk,
  type CheckedRecord,
} from './actions/read-record.action';
export { INK_PATHS } from './helpers/ink-files.helper';
