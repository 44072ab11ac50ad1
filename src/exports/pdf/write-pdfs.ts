import { dotted } from '@/helpers/text.helper';
import { millisOf } from '@/helpers/time.helper';
import type { ExportSource, StepOptions } from '../interfaces/export-source.interface';
import { drawDocument, PAIRS, REPORT, WAIVER, type DocumentDefinition } from './documents';
import { createPdf } from './engine';

const createWriter =
  (definition: DocumentDefinition) =>
  async (source: ExportSource, path: string, options: StepOptions): Promise<void> => {
    const info = {
      title: dotted(definition.name, source.record.site),
      author: source.record.business.name,
      createdAt: new Date(millisOf(source.exportedAt)),
    };
    const pdf = createPdf(source.workspace.services, info, document =>
      drawDocument(document, definition, source)
    );
    await pdf.save(path, options);
  };

export const writeReportPdf = createWriter(REPORT);
export const writeWaiverPdf = createWriter(WAIVER);
export const writePairsPdf = createWriter(PAIRS);
