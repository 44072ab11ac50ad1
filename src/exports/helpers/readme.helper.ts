import { formatMoment } from '@/helpers/time.helper';
import type { ExportSource } from '../interfaces/export-source.interface';
import { listMockedFixTitles } from './problems.helper';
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

/** Empty if no fix is mocked. */
const formatMockedFixes = (source: ExportSource): string[] => {
  const titles = listMockedFixTitles(source);
  if (titles.length === 0) return [];
  return [
    'SIMULATED LOCATIONS',
    'The device reported these positions as supplied by an app, not the GPS receiver:',
    titles.map(title => `- ${title}`).join('\n'),
  ];
};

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

/** Omits the seal's value: a reader must compute it, since a forger can leave this file unchanged. */
const SEAL_SECTION = `CHECK THE SEAL

Someone who edits a file can edit SHA256SUMS too, so go on to hash record.json:

  Linux:    sha256sum record.json
  macOS:    shasum -a 256 record.json
  Windows:  (Get-FileHash record.json).Hash.ToLower()

The result must equal the seal at the foot of each page of the PDF that the customer
was given on the day. If it differs, this is not the record behind that PDF.`;

const SEALED_FILES_SECTION = `CHECK THE PHOTOS AND INK AGAINST THE SEAL

record.json holds the hash of each pre-wash original, door notice, signature and set
of initials. Paste this to compare the files with those hashes:

  Linux (on macOS, write shasum -a 256 for sha256sum):
    record=$(tr -d ' \\n' < record.json)
    hashes=$(sha256sum *.* */*)
    echo "$hashes" | while read -r hash file; do
      case $file in
        *-after-*) continue ;;
        originals/*) entry=$file'","sha256":"'$hash ;;
        */*.json) entry='Sha256":"'$hash ;;
        *) continue ;;
      esac
      case $record in *"$entry"*) echo "$file: OK" ;; *) echo "$file: FAILED" ;; esac
    done
    printf %s "$record" | grep -oE '256":"[0-9a-f]{64}' | cut -c7- | while read -r hash; do
      case $hashes in *"$hash"*) ;; *) echo "No file has the hash $hash: FAILED" ;; esac
    done

  Windows, in PowerShell:
    $record = (Get-Content record.json -Raw) -replace '\\s'
    $hashes = (Get-ChildItem -Recurse -File | Get-FileHash).Hash
    Get-Item originals/*, */*.json | Where-Object Name -notlike '*-after-*' | ForEach-Object {
      $entry = '256":"' + (Get-FileHash -LiteralPath $_.FullName).Hash.ToLower()
      if ($_.Extension -ne '.json') { $entry = '/' + $_.Name + '","sha' + $entry }
      if ($record.Contains($entry)) { $_.Name + ': OK' } else { $_.Name + ': FAILED' }
    }
    [regex]::Matches($record, '(?<=256":")[0-9a-f]{64}').Value | ForEach-Object {
      if ($_ -notin $hashes) { 'No file has the hash ' + $_ + ': FAILED' }
    }

Every line should end in OK. FAILED means that a file was changed, added or removed
after the job was locked. After shots, stamped copies, PNG pictures, manifest.json and
pins.csv are outside the seal: where they differ, rely on the originals and record.json.`;

const CONTENTS_SECTION = `WHAT IS HERE

  originals/     Each photo as the camera saved it, with its EXIF data
  stamped/       Smaller copies, with the time, position and bearing on a band
  manifest.json  Each file's hash, time, position, bearing and status
  pins.csv       The damage that was pinned, one row a pin
  SHA256SUMS     The hashes as they were recorded when each file was made`;

const SEALED_CONTENTS = `
  record.json    The job as it stood when it was locked
  signatures/    Any signatures, as a picture (.png) and as pen strokes (.json)
  initials/      The same for the initials on each clause
  logo-*.jpg     The business's logo, if it had one`;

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
    ...formatMockedFixes(source),
    CHECKSUM_SECTION,
    ...(source.seal
      ? [SEAL_SECTION, SEALED_FILES_SECTION, CONTENTS_SECTION + SEALED_CONTENTS]
      : [CONTENTS_SECTION]),
    `${LIMITATIONS_SECTION}\n`,
  ].join('\n\n');
