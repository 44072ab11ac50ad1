export { saveChemicalEntry } from './actions/save-chemical-entry.action';
export {
  formatMix,
  formatPercent,
  formatTemperature,
  formatVolume,
  METHOD_NAMES,
  strengthPct,
} from './helpers/measures.helper';
export type { TypedEntry } from './helpers/typed-entry.helper';
