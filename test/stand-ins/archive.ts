export { createArchive } from '../../dev/stand-ins/zip-over-files';
