export { gatherExport } from './actions/gather-export.action';
export { generateExport } from './actions/generate-export.action';
