/** Past these the app refuses, and says which one it was. Text is counted in characters. */
export const LIMITS = {
  photoMegapixels: 60,
  photosPerJob: 500,
  pinsPerPhoto: 100,
  chemicalEntriesPerJob: 200,
  templates: 50,
  clausesPerTemplate: 50,
  pointsPerInk: 10_000,
  name: 160,
  site: 300,
  label: 80,
  reason: 500,
  note: 2000,
  clauseBody: 4000,
} as const;
