import { useState } from 'react';
import { Sheet, Text } from '@/components';
import { dotted } from '@/helpers/text.helper';
import { formatDate } from '@/helpers/time.helper';
import { useOpenPages } from '@/hooks';
import { useSettings } from '@/profile/ui';
import { VolumeCard } from '../../../components/VolumeCard';
import {
  formatPercent,
  formatVolume,
  formatVolumes,
  strengthPct,
} from '../../../helpers/measures.helper';
import type { ProductTotal } from '../../../helpers/totals.helper';

/** A product's total for the month, which opens to the entries behind it. */
export const ProductRow = ({ total }: { total: ProductTotal }) => {
  const { volumeUnit, dateOrder } = useSettings();
  const openPages = useOpenPages();
  const [open, setOpen] = useState(false);
  return (
    <>
      <VolumeCard
        title={total.product}
        subtitle={`${formatVolume(total.concentrateL, volumeUnit)} concentrate`}
        liters={total.volumeL}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={total.product} onClose={() => setOpen(false)}>
          <Text tone="muted">
            {formatVolumes(total.volumeL, volumeUnit)} of mix, with{' '}
            {formatVolumes(total.concentrateL, volumeUnit)} of concentrate.
          </Text>
          {total.uses.map(({ entry, job }) => (
            <VolumeCard
              key={entry.id}
              icon="home-outline"
              title={job.customerName}
              subtitle={dotted(formatDate(entry.at, dateOrder), formatPercent(strengthPct(entry)))}
              liters={entry.volumeL}
              onPress={() => {
                setOpen(false);
                openPages({ name: 'ChemicalLog', params: { jobId: job.id } });
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
};
