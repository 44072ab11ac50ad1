export { buildRecord } from './helpers/record.helper';
