import { Refusal } from '@/helpers/errors.helper';
import { accept } from '@/helpers/input.helper';
import type { Job, Workspace } from '@/storage';
import { updatePhotos } from '../api/photo-files.api';
import { jobDetailsSchema, stopsFor, type JobDetails } from '../helpers/job-details.helper';
import { lossesOf } from '../helpers/job-edit.helper';
import { refuseIfLocked } from '../helpers/job-rules.helper';
import { photosOfStop } from '../helpers/job.helper';
import { withoutPhoto } from '../helpers/shot.helper';

interface Input {
  jobId: string;
  details: JobDetails;
  /** The user has been told what the change takes from the job, and has agreed. */
  acceptsLosses?: boolean;
}

/** One save, so that a snapshot or photos are never given up for a change that then fails. */
export const editJob = async (workspace: Workspace, input: Input): Promise<Job> => {
  const details = accept(jobDetailsSchema, input.details);
  return updatePhotos(workspace, input.jobId, job => {
    refuseIfLocked(job);
    const edited: Job = { ...job, ...details, stops: stopsFor(details.services, job.stops) };
    const losses = lossesOf(job, details);
    if (!losses) return edited;
    if (!input.acceptsLosses) {
      throw new Refusal('This change would discard part of the record, so it must be confirmed.');
    }
    return losses.stops
      .flatMap(stop => photosOfStop(job, stop.id))
      .reduce((rest, photo) => withoutPhoto(rest, photo.id), {
        ...edited,
        waiver: losses.snapshot ? null : job.waiver,
      });
  });
};
