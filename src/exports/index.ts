export { generateExport } from './actions/generate-export.action';
