import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { View } from 'react-native';
import { usePalette, useTint, type Tone } from '../theme/Theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control around it carries the name. */
export const Icon = ({ name, size = 22, tone = 'ink' }: Props) => (
  <MaterialDesignIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />
);

export const IconTile = ({ name, size = 44, tone = 'accent-ink' }: Props) => (
  <View
    className="items-center justify-center rounded-lg"
    style={[useTint(tone), { width: size, height: size }]}>
    <Icon name={name} tone={tone} size={Math.max(24, size * 0.45)} />
  </View>
);
