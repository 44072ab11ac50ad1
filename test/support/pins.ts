import { placePin, readDamageTypes } from '@/jobs';
import type { TestApp } from './app';

export const getTypeId = async ({ workspace }: TestApp, label: string) =>
  (await readDamageTypes(workspace)).find(type => type.label === label).id;

/** Places a pin through the real action. `type` is the damage type's label. */
export const addPin = async (
  app: TestApp,
  job: { id: string },
  photo: { id: string },
  { type = 'Cracked glass', x = 0.25, y = 0.1 } = {}
) =>
  placePin(app.workspace, {
    jobId: job.id,
    photoId: photo.id,
    typeId: await getTypeId(app, type),
    x,
    y,
  });
