import { listSuggestedReasons } from './no-access.helper';

const COMMON_REASONS = listSuggestedReasons([]);

const createStops = (...reasons) => reasons.map(reason => ({ noAccess: reason && { reason } }));

test('suggests the job’s custom reasons after the common ones', () => {
  const reasons = listSuggestedReasons(createStops(null, 'Scaffolding'));
  expect(reasons).toEqual([...COMMON_REASONS, 'Scaffolding']);
});

test('omits case-insensitive duplicates', () => {
  const stops = createStops('locked gate', 'Scaffolding', 'SCAFFOLDING');
  expect(listSuggestedReasons(stops)).toEqual([...COMMON_REASONS, 'Scaffolding']);
});
