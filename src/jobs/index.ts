// Records
export {
  jobCacheFolder,
  jobFile,
  JOBS_CACHE_DIRECTORY,
  jobSpec,
  listJobIds,
  listMonths,
} from './api/job-paths.api';
export { finishDeletions, readJob, updateJob } from './api/jobs.api';
export { listJobs } from './api/summaries.api';
export { refuseIfLocked } from './helpers/job-rules.helper';
export {
  beforePhotos,
  firstMissingStop,
  noticePhotoOf,
  numberedPins,
  photosOfStop,
} from './helpers/job.helper';
export { isReadable, type JobSummary } from './helpers/summary.helper';

// Jobs and stops
export { createJob } from './actions/create-job.action';
export { markNoAccess } from './actions/no-access.action';

// Photos
export { deletePhoto } from './actions/delete-photo.action';
export { makeOverview } from './actions/make-overview.action';
export { renderPair } from './actions/render-pair.action';
export { settleFixes } from './actions/settle-fixes.action';
export { finishStamps, pauseStamping, resumeStamping } from './actions/stamp-photos.action';
export { takePhoto } from './actions/take-photo.action';
export { pairsOf } from './helpers/pair.helper';
export { fixAt } from './store/location.store';
export { bandText, describeFix, subjectOf } from './helpers/band.helper';

// Pins
export { addDamageType } from './actions/add-damage-type.action';
export { deletePin } from './actions/delete-pin.action';
export { editPin } from './actions/edit-pin.action';
export { placePin } from './actions/place-pin.action';
export { damageTypesSpec, readDamageTypes } from './api/damage-types.api';
export { MARKER_PATH, MARKER_SIZE, markerAt } from './helpers/marker.helper';
export { pointOf, shownBox } from './helpers/zoom.helper';
