import { utf8ToBytes } from '@noble/hashes/utils.js';
import { unparse } from 'papaparse';
import type { CheckedPhoto, ExportSource } from '../interfaces/export-source.interface';
import { statusOfText } from './problems.helper';
import { describeWaiverStatus } from './waiver-status.helper';

type Source = Pick<ExportSource, 'record' | 'seal' | 'photos' | 'watermark'>;
type Cell = string | number | null | undefined;
type CellGetter = (pin: CheckedPhoto['pins'][number], photo: CheckedPhoto) => Cell;

/**
 * Matches strings that a spreadsheet would evaluate as a formula or coerce to a number or date
 * ("1/2"); they get a leading apostrophe. Papa Parse's default pattern misses multi-line formulas.
 */
const ESCAPE_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\d\s.,:/%$()-]+$|^[\d.]+e[+-]?\d+$/i;

/** Without a BOM, Excel decodes the file with the system code page instead of UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

const getColumns = ({ record, seal, watermark }: Source): Record<string, CellGetter> => ({
  Pin: pin => pin.number,
  ...(watermark ? { Export: () => watermark } : {}),
  Stop: (_, photo) => photo.subject,
  Damage: pin => pin.label,
  Note: pin => pin.note,
  Photo: (_, photo) => photo.title,
  X: pin => pin.x,
  Y: pin => pin.y,
  'Pinned at': pin => pin.createdAt,
  'Taken at': (_, photo) => photo.takenAt,
  Latitude: (_, photo) => photo.fix?.lat,
  Longitude: (_, photo) => photo.fix?.lon,
  'Accuracy (m)': (_, photo) => photo.fix?.accuracyM,
  'Location simulated': (_, photo) => (photo.fix?.mocked ? 'yes' : null),
  'Bearing (degrees)': (_, photo) => photo.bearingDeg,
  Original: (_, photo) => photo.originalPath,
  'SHA-256': (_, photo) => photo.sha256,
  'Original status': (_, photo) => photo.originalStatus,
  Customer: () => record.customerName,
  Site: () => record.site,
  Waiver: () => describeWaiverStatus(record),
  Seal: () => seal?.sha256,
  'Seal status': () => record.lockedAt && statusOfText(seal),
});

/** One row per pin. Returns bytes, because iOS strips a leading BOM when it writes a string. */
export const encodePinsCsv = (source: Source): Uint8Array => {
  const columns = getColumns(source);
  const rows = [...source.photos.values()].flatMap(photo =>
    photo.pins.map(pin => Object.values(columns).map(getCell => getCell(pin, photo)))
  );
  const table = unparse([Object.keys(columns), ...rows], {
    // Quotes every string: in some locales Excel treats an unquoted semicolon as a delimiter.
    quotes: (cell: Cell) => typeof cell === 'string',
    escapeFormulae: ESCAPE_PATTERN,
  });
  return utf8ToBytes(BYTE_ORDER_MARK + table);
};
