export { createPdf } from './create-pdf';
export { PAGE } from './draft';
export type * from './pdf.interface';
export { lineHeightOf } from './typesetter';
