import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { FormField, Icon, Row } from '@/components';
import { dotted } from '@/helpers/text.helper';
import { isReadable } from '@/jobs';
import { useJobList } from '@/jobs/ui';
import type { ChemicalEntry } from '@/storage';
import { formatMix, formatPercent } from '../../../helpers/measures.helper';
import { lastMixes, productKey } from '../../../helpers/totals.helper';
import { typedMix } from '../../../helpers/typed-entry.helper';
import type { EntryForm } from '../../../hooks/useEntryForm';

const MOST_SUGGESTED = 3;

/** Earlier products are offered until the entry has a concentration, chosen or typed. */
export const ProductField = ({ form }: EntryForm) => {
  const { control } = form;
  const { jobs } = useJobList();
  const earlier = useMemo(() => lastMixes(jobs.filter(isReadable)), [jobs]);
  const [product, concentration] = useWatch({ control, name: ['product', 'concentration'] });
  const typed = productKey(product);
  const suggested = concentration
    ? []
    : earlier.filter(entry => productKey(entry.product).includes(typed)).slice(0, MOST_SUGGESTED);

  const take = (entry: ChemicalEntry) => {
    const mix = typedMix(entry);
    for (const name of Object.keys(mix) as (keyof typeof mix)[]) {
      // What the user has already filled in outranks the last mix.
      if (name === 'product' || !form.getFieldState(name).isDirty) {
        form.setValue(name, mix[name], { shouldDirty: true, shouldValidate: true });
      }
    }
    form.setFocus('volume');
  };

  return (
    <>
      <FormField
        control={control}
        name="product"
        label="Product"
        icon="flask-outline"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('concentration')}
      />
      {suggested.map(entry => (
        <Row
          key={entry.id}
          title={entry.product}
          subtitle={dotted(formatPercent(entry.baseConcPct), formatMix(entry))}
          leading={<Icon name="history" tone="accent-ink" />}
          trailing={<Icon name="arrow-top-left" tone="muted" size={18} />}
          accessibilityHint="Fills in its last mix."
          onPress={() => take(entry)}
        />
      ))}
    </>
  );
};
