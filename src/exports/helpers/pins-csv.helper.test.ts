import fc from 'fast-check';
import {
  addPin,
  corruptFile,
  exportFile,
  parseCsv,
  setUpExportJob,
} from '../../../test/support/exports';
import { signJob } from '../../../test/support/waivers';
import { gatherExport } from '../actions/gather-export.action';
import { encodePinsCsv } from './pins-csv.helper';

let fixture, source;
beforeAll(async () => {
  fixture = await setUpExportJob();
  await addPin(fixture.app, fixture.job.id, fixture.back.id, 'José, 6" crack\nby the latch');
  await signJob(fixture.app, fixture.job.id);
  source = await gatherExport(fixture.app.workspace, fixture.job.id, {
    workDirectory: 'cache/work',
  });
});

/** Encodes one pin per note, parses the CSV, and returns its Note column. */
const roundTripNotes = notes => {
  const photo = source.photos.get(fixture.front.id);
  const pins = notes.map(note => ({ ...photo.pins[0], note }));
  const photos = new Map([[photo.id, { ...photo, pins }]]);
  return parseCsv(encodePinsCsv({ ...source, photos })).map(row => row.Note);
};

test('a row has the pin, its photo and the job, in column order', () => {
  expect(Object.entries(parseCsv(encodePinsCsv(source))[0])).toEqual([
    ['Pin', '1'],
    ['Stop', 'Front'],
    ['Damage', 'Cracked glass'],
    ['Note', 'Lower pane'],
    ['Photo', 'Front overview'],
    ['X', '0.25'],
    ['Y', '0.5'],
    ['Pinned at', '2027-04-14T09:12:44.000-04:00'],
    ['Taken at', '2027-04-14T09:12:44.000-04:00'],
    ['Latitude', '35.22709'],
    ['Longitude', '-80.84313'],
    ['Accuracy (m)', '4'],
    ['Location simulated', ''],
    ['Bearing (degrees)', '90'],
    ['Original', fixture.front.originalPath],
    ['SHA-256', fixture.front.sha256],
    ['Original status', 'ok'],
    ['Customer', 'Alder residence'],
    ['Site', '418 Alder Court'],
    ['Waiver', 'Signed'],
    ['Seal', source.job.seal.sha256],
    ['Seal status', 'ok'],
  ]);
});

test('the file starts with a UTF-8 BOM', async () => {
  const { content } = await exportFile(fixture, 'pins');
  expect([...content.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('a note with a comma, a quote and a line break stays one cell', async () => {
  const rows = parseCsv((await exportFile(fixture, 'pins')).content);
  expect(rows.map(row => row.Note)).toEqual(['Lower pane', 'José, 6" crack\nby the latch']);
});

test.each(['=1+1', '+1', '-2+3', '@SUM(A1)', ' =1+1', '=A1\n+A2', '＝1+1', '1/2', '007', '1e3'])(
  'the note %j gets an apostrophe, so that Excel keeps it as text',
  note => expect(roundTripNotes([note])).toEqual([`'${note}`])
);

test('arbitrary notes round-trip, and none starts a formula', () => {
  const syntaxCharacter = fc.constantFrom(...'",;\r\n\t =+-@\'1');
  const grapheme = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 });
  const note = fc.string({ unit: fc.oneof(syntaxCharacter, grapheme) });
  fc.assert(
    fc.property(fc.array(note), notes => {
      const cells = roundTripNotes(notes);
      expect(cells).toHaveLength(notes.length);
      cells.forEach((cell, index) => {
        expect([notes[index], `'${notes[index]}`]).toContain(cell);
        expect(cell).not.toMatch(/^\s*[=+\-@]/);
      });
    }),
    { seed: 20270414, numRuns: 300 }
  );
});

test('the row of an altered original has the status "altered"', async () => {
  const alteredFixture = await setUpExportJob();
  corruptFile(alteredFixture, alteredFixture.front.originalPath);
  const rows = parseCsv((await exportFile(alteredFixture, 'pins')).content);
  expect(rows).toMatchObject([{ 'Original status': 'altered' }]);
});
