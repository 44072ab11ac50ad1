import { useState, type ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  Button,
  Chip,
  IconTile,
  Placeholder,
  Row,
  SearchField,
  Sheet,
  Waiting,
} from '@/components';
import { countOf, tidy } from '@/helpers/text.helper';
import type { DamageType } from '@/storage';
import { NewTypeSheet } from '../../../components/NewTypeSheet';
import { SpotCrop } from '../../../components/viewer/SpotCrop';
import { iconOfType, typesToPick } from '../../../helpers/damage-type.helper';
import { useDamageTypes } from '../../../hooks/useDamageTypes';

/** Of the window's height. It leaves some of the photo in sight. */
const LIST_SHARE = 0.46;

interface Props {
  /** The spot in question, since the sheet may cover it. */
  crop: Omit<ComponentProps<typeof SpotCrop>, 'size'>;
  currentId?: string;
  onPick: (type: DamageType) => void;
  onClose: () => void;
}

export const TypePicker = ({ crop, currentId, onPick, onClose }: Props) => {
  const types = useDamageTypes();
  const [query, setQuery] = useState('');
  const [adding, setAdding] = useState(false);
  const { height } = useWindowDimensions();
  const all = types.data ?? [];
  const listed = typesToPick(all, query);

  if (adding) {
    return <NewTypeSheet label={tidy(query)} onSaved={onPick} onClose={() => setAdding(false)} />;
  }
  return (
    <Sheet
      title="What is the damage?"
      leading={<SpotCrop {...crop} size={56} />}
      bodyHeight={Math.round(height * LIST_SHARE)}
      onClose={onClose}
      pinned={
        <SearchField
          placeholder={`Search ${countOf(all.length, 'type')}`}
          value={query}
          onChangeText={setQuery}
        />
      }
      footer={
        <Button
          title="Add type"
          icon="plus"
          variant="outline"
          size="md"
          onPress={() => setAdding(true)}
        />
      }>
      {listed.map(type => (
        <Row
          key={type.id}
          title={type.label}
          leading={<IconTile name={iconOfType(type.id)} size={36} />}
          trailing={
            type.id === currentId ? (
              <Chip label="Current" tone="success" icon="check" />
            ) : (
              type.hidden && <Chip label="Hidden" />
            )
          }
          onPress={() => onPick(type)}
        />
      ))}
      {!types.data && <Waiting query={types} />}
      {types.data && listed.length === 0 && (
        <Placeholder
          icon="tag-search-outline"
          title="No type matches"
          message="Search for another word, or add a type of your own."
        />
      )}
    </Sheet>
  );
};
