import { LIMITS } from '@/constants/limits';
import { newId } from '@/helpers/id.helper';
import { readJob, updateJob } from '@/jobs';
import { changeSettings, settingsOf } from '@/profile';
import { addJob, relaunch, setUpApp } from '../../../test/support/app';
import { addChemical } from '../../../test/support/chemicals';
import { shootMissingStops } from '../../../test/support/photos';
import { signJob } from '../../../test/support/waivers';
import { typedEntry } from '../helpers/typed-entry.helper';
import { deleteChemicalEntry, restoreChemicalEntry } from './delete-chemical-entry.action';
import { saveChemicalEntry } from './save-chemical-entry.action';

let app, jobId;
beforeEach(async () => {
  app = await setUpApp();
  jobId = (await addJob(app)).id;
});

const addEntry = async (fields = {}) => (await addChemical(app, jobId, fields)).chemicals.at(-1);

/** Submits the edit form of `entry` with `changes` applied to its initial values. */
const editEntry = async (entry, changes = {}) => {
  const initialValues = typedEntry(entry, settingsOf(app.workspace));
  const input = { jobId, entryId: entry.id, ...initialValues, ...changes };
  const { chemicals } = await saveChemicalEntry(app.workspace, input);
  return chemicals.find(({ id }) => id === entry.id);
};

const readEntries = async ({ workspace } = app) => (await readJob(workspace, jobId)).chemicals;

describe('adding an entry', () => {
  test('persists metric values and a product:water ratio', async () => {
    await addEntry({
      product: ' Sodium  hypochlorite',
      concentration: '12,5 %',
      volume: { amount: '5', unit: 'gal' },
      airTemp: '68',
    });

    expect(await readEntries(await relaunch(app))).toMatchObject([
      {
        product: 'Sodium hypochlorite',
        baseConcPct: 12.5,
        mixRatio: '1:4',
        volumeL: 18.92705892,
        airTempC: 20,
        at: app.services.clock.now(),
      },
    ]);
  });

  test('accepts a date up to exactly one year ahead', async () => {
    app.services.clock.set('2027-04-14T23:30:00.000-04:00');
    expect((await addEntry({ date: '4/14/28' })).at).toMatch(/^2028-04-14/);
    await expect(addEntry({ date: '4/15/28' })).rejects.toThrow('more than a year ahead');
  });

  test('stores null for a blank air temperature', async () => {
    expect((await addEntry({ airTemp: ' ' })).airTempC).toBeNull();
  });

  test.each([
    [{ concentration: '125' }, 'Enter more than 0 and up to 100%.'],
    [{ volume: { amount: '0', unit: 'L' } }, 'Enter more than 0 and up to 20000 L'],
    [{ rinsed: null }, 'Choose “Rinsed” or “Not rinsed”.'],
    [{ date: '1/9/72' }, '01/09/2072 is more than a year ahead. Check the year.'],
    [{ volume: { amount: '1,250', unit: 'L' } }, 'thousands or a decimal'],
    [{ partsProduct: '0', partsWater: '0' }, 'from 0.01'],
    [{ dwell: '2.5' }, 'whole minutes'],
    [{ date: '02/30/2027' }, 'no day 30'],
    [{ product: ' ' }, 'product’s name'],
  ])('rejects %j and saves nothing', async (fields, expectedMessage) => {
    await expect(addEntry(fields)).rejects.toThrow(expectedMessage);
    expect(await readEntries()).toEqual([]);
  });
});

describe('editing an entry', () => {
  test.each([{}, { volumeUnit: 'gal', tempUnit: 'C', dateOrder: 'DMY' }])(
    'keeps the exact value of each unchanged field under settings %j',
    async settings => {
      const entry = await addEntry({
        concentration: '8 1/3',
        partsProduct: '1/3',
        partsWater: '1 1/8',
        volume: { amount: '10.0371', unit: 'L' },
        airTemp: '71.33',
        date: '1/2/27',
      });
      app.services.clock.set('2028-01-10T08:00:00.000-07:00');
      await changeSettings(app.workspace, settings);

      expect(await editEntry(entry, { rinsed: false })).toEqual({ ...entry, rinsed: false });
    }
  );

  test('reinterprets the amount when only the unit changes', async () => {
    const edited = await editEntry(await addEntry(), { volume: { amount: '10', unit: 'gal' } });
    expect(edited.volumeL).toBeCloseTo(37.85411784, 9);
  });

  test('rejects a deleted entry', async () => {
    const entry = await addEntry();
    await deleteChemicalEntry(app.workspace, { jobId, entry });
    await expect(editEntry(entry)).rejects.toThrow('has been deleted');
  });
});

test('restoring a deleted entry is idempotent and keeps date order', async () => {
  const entry = await addEntry();
  app.services.clock.advance(60_000);
  const laterEntry = await addEntry({ product: 'Degreaser' });
  await deleteChemicalEntry(app.workspace, { jobId, entry });
  expect(await readEntries()).toEqual([laterEntry]);

  await restoreChemicalEntry(app.workspace, { jobId, entry });
  await restoreChemicalEntry(app.workspace, { jobId, entry });
  expect(await readEntries()).toEqual([entry, laterEntry]);
});

test('the log of a signed job stays editable without changing its record', async () => {
  await shootMissingStops(app, { id: jobId });
  const signedJob = await signJob(app, jobId);

  const entry = await editEntry(await addEntry(), { dwell: '15' });
  expect(entry.dwellMin).toBe(15);
  expect(await deleteChemicalEntry(app.workspace, { jobId, entry })).toEqual(signedJob);
});

describe('a log at its entry limit', () => {
  let entries;
  beforeEach(async () => {
    const entry = await addEntry();
    entries = Array.from({ length: LIMITS.chemicalEntriesPerJob }, () => ({
      ...entry,
      id: newId(),
    }));
    await updateJob(app.workspace, jobId, job => ({ ...job, chemicals: entries }));
  });

  test('rejects another entry', async () => {
    await expect(addEntry()).rejects.toThrow('at most 200');
  });

  test('accepts an edit', async () => {
    expect((await editEntry(entries[0], { dwell: '5' })).dwellMin).toBe(5);
  });
});
