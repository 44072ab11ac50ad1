import { pairsOf, subjectOf } from '@/jobs';
import type { ConditionRecord, Job, RecordedPhoto } from '@/storage';
import type { ListedPhoto } from '../interfaces/export-source.interface';

/** The record's photos and then the job's after shots, each under the name that exports call it. */
export const listPhotos = (record: ConditionRecord, job: Job): ListedPhoto[] => {
  const storedPhotos = new Map(job.photos.map(photo => [photo.id, photo]));
  const listed = (
    photo: RecordedPhoto,
    names: Pick<ListedPhoto, 'phase' | 'subject' | 'title'>
  ): ListedPhoto => {
    const stored = storedPhotos.get(photo.id);
    return {
      ...photo,
      ...names,
      stamp: stored?.stamp ?? null,
      bandDateOrder: stored?.band.dateOrder,
    };
  };

  const befores = record.stops.flatMap(({ name, photos }) =>
    photos.map((photo, place) =>
      listed(photo, {
        phase: 'before',
        subject: name,
        title: `${name} ${place === 0 ? 'overview' : `close-up ${place}`}`,
      })
    )
  );
  const notices = [...record.earlierNotices, record.absence?.noticePhoto].flatMap(photo =>
    photo ? listed(photo, { phase: 'notice', subject: 'Door', title: 'Door notice' }) : []
  );
  const titles = new Map(befores.map(({ id, title }) => [id, title]));
  const afters = pairsOf(job).map(({ before, after }) => {
    const subject = subjectOf(job, after);
    const title = `${titles.get(before.id) ?? subject} (after)`;
    return listed({ ...after, pins: [] }, { phase: 'after', subject, title });
  });
  return [...befores, ...notices, ...afters];
};
