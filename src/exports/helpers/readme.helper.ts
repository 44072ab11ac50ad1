import { formatMoment } from '@/helpers/time.helper';
import type { ExportSource } from '../interfaces/export-source.interface';
import { describeWaiverStatus } from './waiver-status.helper';

const formatSummary = ({ record, exportedAt }: ExportSource) => `PRE-WASH CONDITION RECORD

Site:      ${record.site}
Customer:  ${record.customerName}
Business:  ${record.business.name}
Waiver:    ${describeWaiverStatus(record)}
Locked:    ${record.lockedAt ? formatMoment(record.lockedAt, 'YMD') : 'No. The job can still be changed, and has no seal.'}
Exported:  ${formatMoment(exportedAt, 'YMD')}, by the Asfound app`;

const formatProblems = ({ problems }: ExportSource) =>
  problems.length === 0
    ? 'Every file matched its recorded hash when this ZIP was made.'
    : [
        'PROBLEMS FOUND WHEN THIS ZIP WAS MADE',
        '',
        ...problems.map(problem => `- ${problem}`),
      ].join('\n');

const CHECKSUM_SECTION = `CHECK THE FILES

You do not need the app. Unpack this ZIP, open a terminal in its folder, and run:

  Linux:    sha256sum -c SHA256SUMS
  macOS:    shasum -a 256 -c SHA256SUMS
  Windows, in PowerShell:
    Get-Content SHA256SUMS | ForEach-Object {
      $hash, $file = $_ -split '  '
      if ((Get-FileHash $file).Hash -eq $hash) { "$file OK" } else { "$file FAILED" }
    }

Every line should end in OK. FAILED means that the file is missing, or is not the
one that was recorded.`;

const formatSealSection = (seal: string) => `CHECK THE SEAL

The seal is the SHA-256 of record.json:

  ${seal}

Compare it with the seal at the foot of each page of the PDF that the customer was
given. If the two agree, record.json is the record behind that PDF. It holds the
hash of each pre-wash original, door notice, signature and set of initials: those
in SHA256SUMS must be the same. After shots, stamped copies and PNG pictures are
outside the seal.`;

const CONTENTS_SECTION = `WHAT IS HERE

  originals/     Each photo as the camera saved it, with its EXIF data
  stamped/       Smaller copies, with the time, position and bearing on a band
  manifest.json  Each file's hash, time, position, bearing and status
  pins.csv       The damage that was pinned, one row a pin
  SHA256SUMS     The hashes as they were recorded when each file was made`;

const SEALED_CONTENTS = `
  record.json    The job as it stood when it was locked
  signatures/    Any signatures, as a picture (.png) and as pen strokes (.json)
  initials/      The same for the initials on each clause`;

const LIMITATIONS_SECTION = `WHAT THIS SHOWS

A check that passes shows that the files match their recorded hashes. Times come
from the device's clock, and positions and bearings (from magnetic north) from its
sensors; nobody else has certified them. This page, manifest.json and pins.csv were
written at the export, and have no recorded hash. This is not legal advice.`;

/** README.txt: instructions for verifying the ZIP without the app. */
export const formatReadme = (source: ExportSource): string =>
  [
    formatSummary(source),
    formatProblems(source),
    CHECKSUM_SECTION,
    ...(source.seal
      ? [formatSealSection(source.seal.sha256), CONTENTS_SECTION + SEALED_CONTENTS]
      : [CONTENTS_SECTION]),
    `${LIMITATIONS_SECTION}\n`,
  ].join('\n\n');
