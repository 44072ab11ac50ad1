import { files } from './files';
import { createArchive } from './zip-over-files';

export const archive = createArchive(files);
