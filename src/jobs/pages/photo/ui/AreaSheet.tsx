import { View } from 'react-native';
import { Button, Sheet, Text } from '@/components';
import { AREAS } from '../../../helpers/marker.helper';
import type { Spot } from '../../../helpers/pin.helper';

interface Props {
  onPick: (spot: Spot) => void;
  onClose: () => void;
}

/** Places a pin without a tap on the photo: for a screen reader, a switch or a keyboard. */
export const AreaSheet = ({ onPick, onClose }: Props) => (
  <Sheet title="Where is the damage?" onClose={onClose}>
    <Text tone="muted">Choose a part of the photo. The pin goes in the middle of it.</Text>
    {AREAS.map((row, down) => (
      <View key={down} className="flex-row gap-2.5">
        {row.map(({ name, spot }) => (
          <Button
            key={name}
            title={name.replace(' ', '\n')}
            variant="quiet"
            size="sm"
            className="h-20 flex-1"
            onPress={() => onPick(spot)}
          />
        ))}
      </View>
    ))}
  </Sheet>
);
