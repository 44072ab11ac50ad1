import { useWatch } from 'react-hook-form';
import { ChooseOne, FormField } from '@/components';
import { dotted } from '@/helpers/text.helper';
import { dayOf, formatDate } from '@/helpers/time.helper';
import { useSettings } from '@/profile/ui';
import { dayBefore, spellDay } from '../../../helpers/calendar.helper';
import type { EntryForm } from '../../../hooks/useEntryForm';

export const DateField = ({ form, schema, now }: EntryForm) => {
  const { control } = form;
  const { dateOrder } = useSettings();
  const parsedMoment = schema.shape.date.safeParse(useWatch({ control, name: 'date' })).data;
  const parsedDay = parsedMoment && dayOf(parsedMoment);
  const today = dayOf(now);

  const selectDay = (day: string) =>
    form.setValue('date', formatDate(day, dateOrder), { shouldDirty: true, shouldValidate: true });

  return (
    <>
      <FormField
        control={control}
        name="date"
        label="Date"
        icon="calendar-outline"
        // On Android this selects the full keyboard. The numeric keypad there has no slash.
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        hint={parsedDay && dotted(spellDay(parsedDay), parsedDay > today && 'in the future')}
      />
      <ChooseOne
        label="Recent days"
        options={[today, dayBefore(today)]}
        nameOf={day => (day === today ? 'Today' : 'Yesterday')}
        value={parsedDay ?? null}
        onChange={selectDay}
      />
    </>
  );
};
