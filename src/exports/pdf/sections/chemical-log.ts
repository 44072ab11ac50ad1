import {
  formatMix,
  formatPercent,
  formatTemperature,
  formatVolume,
  METHOD_NAMES,
  strengthPct,
} from '@/chemicals';
import { dotted } from '@/helpers/text.helper';
import { formatDate } from '@/helpers/time.helper';
import type { ChemicalEntry, Settings } from '@/storage';
import { createText } from '../layout/blocks';
import { createSection } from '../layout/components';
import type { LayoutContext, Section } from '../layout/layout.interface';
import { createTableSection, type Cell } from '../layout/table';
import { TEXT } from '../layout/theme';

const TITLE = 'Chemical log';
const COLUMNS = [
  { title: 'Date', width: 68 },
  { title: 'Product and mix', width: 178 },
  { title: 'Strength', width: 56 },
  { title: 'Volume', width: 62 },
  { title: 'Surface and method', width: 114 },
  { title: 'Dwell', width: 62 },
];

const createCell = (text: string, detail = '', style = TEXT.body): Cell => [
  [text, style],
  [detail, TEXT.caption],
];

const createEntryCells = (entry: ChemicalEntry, settings: Settings): Cell[] => [
  createCell(
    formatDate(entry.at, settings.dateOrder),
    entry.airTempC === null ? '' : `Air ${formatTemperature(entry.airTempC, settings.tempUnit)}`
  ),
  createCell(
    entry.product,
    dotted(formatPercent(entry.baseConcPct), formatMix(entry)),
    TEXT.strong
  ),
  createCell(formatPercent(strengthPct(entry))),
  createCell(formatVolume(entry.volumeL, settings.volumeUnit)),
  createCell(entry.surface, METHOD_NAMES[entry.method]),
  createCell(`${entry.dwellMin} min`, entry.rinsed ? 'Rinsed' : 'Not rinsed'),
];

export const createChemicalSection = ({ document, source }: LayoutContext): Section => {
  const entries = source.job.chemicals;
  if (entries.length === 0) {
    const message = createText(document, 'No chemicals were logged for this job.', TEXT.caption);
    return createSection(document, TITLE, [message]);
  }
  return createTableSection(document, {
    title: TITLE,
    description: 'Entered by the contractor. The seal does not cover this log.',
    columns: COLUMNS,
    rows: entries.map(entry => createEntryCells(entry, source.settings)),
  });
};
