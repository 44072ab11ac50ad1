import { boxOf, type Box } from '@/helpers/box.helper';
import type { ExportPhoto } from '../../interfaces/export-source.interface';
import type { JpegFile, PdfPage } from '../engine';

export type StampedCopy = NonNullable<ExportPhoto['copy']>;

export const toJpegFile = ({ path, width, height, bandHeight }: StampedCopy): JpegFile => ({
  path,
  width,
  height: height + bandHeight,
});

/** Fills `box` with a center crop of the picture that excludes the band. */
export const drawPreview = (page: PdfPage, copy: StampedCopy, box: Box, radius: number) =>
  page.image(toJpegFile(copy), box, { crop: boxOf(copy), radius });
