import fc from 'fast-check';
import { buildFileName } from './file-name.helper';

const buildReportName = overrides =>
  buildFileName(
    {
      site: '418 Alder Court',
      customerName: 'Alder residence',
      createdAt: '2027-03-31T23:30:00.000-04:00',
      lockedAt: null,
      absence: null,
      ...overrides,
    },
    'report',
    'pdf'
  );

test.each([
  ['12/B Rue de l’Été, Apt #4', '12-B-Rue-de-l-Ete-Apt-4'],
  ['../../etc', 'etc'],
  ['улица Мира 5', 'ulica-Mira-5'],
  ['???', 'Alder-residence'],
])('the site %j gives the prefix %j', (site, expectedPrefix) => {
  expect(buildReportName({ site })).toBe(`${expectedPrefix}_2027-03-31_report.pdf`);
});

test('a locked job uses the local date of the lock', () => {
  expect(buildReportName({ lockedAt: '2027-04-02T22:00:00.000-04:00' })).toBe(
    '418-Alder-Court_2027-04-02_report.pdf'
  );
});

test('any site and customer give a short ASCII name', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(text, text, (site, customerName) => {
      expect(buildReportName({ site, customerName })).toMatch(
        /^[A-Za-z0-9][A-Za-z0-9-]{0,59}_2027-03-31_report\.pdf$/
      );
    }),
    { seed: 20270414 }
  );
});
