import { View } from 'react-native';
import { Button, Card, IconButton, Text } from '@/components';
import { formatMonth, stepMonth } from '../../../helpers/calendar.helper';
import type { ProductTotal } from '../../../helpers/totals.helper';
import { MonthPicker, type MonthPickerProps } from './MonthPicker';
import { TotalsChart } from './TotalsChart';

interface Props extends MonthPickerProps {
  /** A month with entries, offered when this one has none. */
  nearest: string;
  totals: ProductTotal[];
}

export const MonthCard = ({ month, loggedMonths, nearest, totals, onChange }: Props) => (
  <Card padding="none" className="pb-3">
    <View className="flex-row items-center p-1">
      <IconButton
        icon="chevron-left"
        label="Previous month"
        onPress={() => onChange(stepMonth(month, -1))}
      />
      <MonthPicker month={month} loggedMonths={loggedMonths} onChange={onChange} />
      <IconButton
        icon="chevron-right"
        label="Next month"
        onPress={() => onChange(stepMonth(month, 1))}
      />
    </View>
    {totals.length > 0 ? (
      <TotalsChart totals={totals} />
    ) : (
      <View className="min-h-51 items-center justify-center gap-3 px-4">
        <Text tone="muted" className="text-center">
          Nothing was logged in this month.
        </Text>
        <Button
          title={`Show ${formatMonth(nearest)}`}
          variant="quiet"
          size="sm"
          onPress={() => onChange(nearest)}
        />
      </View>
    )}
  </Card>
);
