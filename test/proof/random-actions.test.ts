import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { Refusal } from '@/helpers/errors.helper';
import { addJob, relaunch, setUpApp } from '../support/app';
import { giveFix } from '../support/photos';
import { expectInvariants } from './invariants';
import { USER_ACTIONS } from './user-actions';

/** Repeated to weight the generator, so that sequences reach locked jobs with photos and pins. */
const FREQUENT_ACTIONS = [
  ...['takePhoto', 'takePhoto', 'takePhoto', 'placePin', 'placePin'],
  ...['resolveStops', 'signJob', 'relaunch', 'relaunch'],
];

const sequenceArbitrary = fc.array(
  fc.record({
    actionName: fc.constantFrom(...Object.keys(USER_ACTIONS), ...FREQUENT_ACTIONS),
    jobIndex: fc.nat(59),
    index: fc.nat(59),
    elapsedDays: fc.nat(40),
  }),
  { maxLength: 50, size: 'max' }
);

/** A job without what stays editable after the lock: chemicals and after shots. */
const getLockedFields = job => ({
  ...job,
  chemicals: null,
  photos: job.photos.filter(photo => photo.phase !== 'after'),
});

const ignoreRefusal = error => {
  if (!(error instanceof Refusal)) throw error;
};

test('the invariants hold for any sequence of user actions and relaunches', async () => {
  const coveredStatuses = new Set();
  const property = fc.asyncProperty(sequenceArbitrary, async sequence => {
    let app = await setUpApp();
    let jobsBefore = [];
    for (const { actionName, jobIndex, index, elapsedDays } of sequence) {
      if (jobsBefore.length === 0) jobsBefore = [await addJob(app)];
      const target = jobsBefore[jobIndex % jobsBefore.length];
      coveredStatuses.add(target.status);
      app.services.clock.advance(elapsedDays * millisecondsInDay);
      giveFix(app);
      if (actionName === 'relaunch') app = await relaunch(app);
      else await USER_ACTIONS[actionName](app, target, index).catch(ignoreRefusal);

      const jobsAfter = await expectInvariants(app);
      for (const before of jobsBefore) {
        const after = jobsAfter.find(({ id }) => id === before.id);
        if (before !== target || actionName === 'relaunch') expect(after).toEqual(before);
        else if (actionName === 'deleteJob') expect(after).toBeUndefined();
        else if (before.lockedAt) expect(getLockedFields(after)).toEqual(getLockedFields(before));
      }
      jobsBefore = jobsAfter;
    }
  });
  await fc.assert(property, { seed: 20270414, numRuns: 30 });
  expect([...coveredStatuses].sort()).toEqual(['absent', 'draft', 'signed', 'signing', 'walked']);
});
