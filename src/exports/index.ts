export { gatherExport } from './actions/gather-export.action';
