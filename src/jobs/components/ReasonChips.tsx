import { useState } from 'react';
import { ChooseOne } from '@/components';
import { tidy } from '@/helpers/text.helper';
import { findReason } from '../helpers/no-access.helper';

const MAX_CHIP_LENGTH = 28;

const truncateReason = (reason: string): string => {
  const characters = [...reason];
  if (characters.length <= MAX_CHIP_LENGTH) return reason;
  return `${characters.slice(0, MAX_CHIP_LENGTH).join('').trimEnd()}…`;
};

interface Props {
  suggestions: string[];
  /** The current value of the reason field. */
  text: string;
  onSelect: (reason: string) => void;
}

/** The text that a chip overwrites becomes a chip itself, so an accidental tap is reversible. */
export const ReasonChips = ({ suggestions, text, onSelect }: Props) => {
  const [overwrittenTexts, setOverwrittenTexts] = useState<string[]>([]);
  const options = [...new Set([...suggestions, ...overwrittenTexts])];
  const selectedReason = findReason(options, text) ?? null;

  const selectReason = (reason: string) => {
    if (tidy(text) && !selectedReason) setOverwrittenTexts([...overwrittenTexts, tidy(text)]);
    onSelect(reason);
  };

  return (
    <ChooseOne
      label="Common causes"
      options={options}
      nameOf={truncateReason}
      value={selectedReason}
      onChange={selectReason}
    />
  );
};
