import fc from 'fast-check';
import { buildFileName } from './file-name.helper';

const buildReportName = overrides =>
  buildFileName(
    {
      site: '418 Alder Court',
      customerName: 'Alder residence',
      createdAt: '2027-03-31T23:30:00.000-04:00',
      lockedAt: null,
      waiver: null,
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
  expect(buildReportName({ site })).toBe(
    `${expectedPrefix}_2027-03-31_233000_report_not-signed.pdf`
  );
});

test('a signed job uses the local date and time of the lock', () => {
  expect(buildReportName({ lockedAt: '2027-04-02T22:00:00.000-04:00', waiver: {} })).toBe(
    '418-Alder-Court_2027-04-02_220000_report.pdf'
  );
});

test('two jobs with the same site and day get different names', () => {
  expect(buildReportName({ createdAt: '2027-03-31T23:30:20.000-04:00' })).not.toBe(
    buildReportName({})
  );
});

test('any site and customer give a short ASCII name', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(text, text, (site, customerName) => {
      expect(buildReportName({ site, customerName })).toMatch(
        /^[A-Za-z0-9][A-Za-z0-9-]{0,59}_2027-03-31_233000_report_not-signed\.pdf$/
      );
    }),
    { seed: 20270414 }
  );
});
