import { useState } from 'react';
import { Pressable } from 'react-native';
import { Icon, Sheet, Text, ToggleRow } from '@/components';
import { countOf } from '@/helpers/text.helper';
import { formatMonth } from '../../../helpers/calendar.helper';

export interface MonthPickerProps {
  month: string;
  /** The months that have entries, newest first. */
  loggedMonths: { month: string; entryCount: number }[];
  onChange: (month: string) => void;
}

export const MonthPicker = ({ month, loggedMonths, onChange }: MonthPickerProps) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint="Lists the months that have entries."
        className="min-h-12 flex-1 flex-row items-center justify-center active:opacity-70"
        onPress={() => setIsOpen(true)}>
        <Text aria-live="polite" variant="strong" className="shrink text-center">
          {formatMonth(month)}
        </Text>
        <Icon name="menu-down" tone="muted" />
      </Pressable>
      {isOpen && (
        <Sheet title="Choose a month" onClose={() => setIsOpen(false)}>
          {loggedMonths.map(option => (
            <ToggleRow
              key={option.month}
              kind="radio"
              title={formatMonth(option.month)}
              subtitle={countOf(option.entryCount, 'entry', 'entries')}
              checked={option.month === month}
              onChange={() => {
                onChange(option.month);
                setIsOpen(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
};
