export { writePairsPdf, writeReportPdf, writeWaiverPdf } from './write-pdfs';
