import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Banner, Text } from '@/components';
import { shortened } from '../helpers/manifest.helper';

type Props = ComponentProps<typeof Banner> & { lines: string[] };

/** A banner that names each thing it is about. With no lines it draws nothing. */
export const ListBanner = ({ lines, ...banner }: Props) =>
  lines.length > 0 && (
    <Banner {...banner}>
      <View role="list" className="gap-2 rounded-lg bg-card p-3">
        {shortened(lines).map((line, index) => (
          <View role="listitem" key={index}>
            <Text variant="label">{line}</Text>
          </View>
        ))}
      </View>
    </Banner>
  );
