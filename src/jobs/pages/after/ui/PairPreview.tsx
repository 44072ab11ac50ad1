import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Image, useWindowDimensions, View } from 'react-native';
import { useHasPlan } from '@/billing/ui';
import { Card, Waiting } from '@/components';
import { useWorkspace } from '@/hooks';
import { useSettings } from '@/profile/ui';
import { explainFailure } from '@/storage';
import { renderPair } from '../../../actions/render-pair.action';
import type { Pair } from '../../../helpers/pair.helper';

const SHAPES = { '1:1': 1, '4:5': 4 / 5 };
/** What the header, the choices and the buttons take of the window's height. */
const CONTROLS_HEIGHT = 400;
const LEAST_HEIGHT = 280;

/** The very file that is shared and exported. */
export const PairPreview = ({ jobId, pair, name }: { jobId: string; pair: Pair; name: string }) => {
  const workspace = useWorkspace();
  const { pairLayout, pairRatio } = useSettings();
  const tallest = Math.max(LEAST_HEIGHT, useWindowDimensions().height - CONTROLS_HEIGHT);
  const image = useQuery({
    queryKey: ['pair', pair.after.id, pairLayout, pairRatio, useHasPlan()],
    queryFn: () =>
      renderPair(workspace, { jobId, beforeId: pair.before.id }).catch(async (cause: unknown) => {
        throw new Error(await explainFailure(workspace.services, cause));
      }),
    placeholderData: keepPreviousData,
    // The file is the cache, and the system may empty it.
    gcTime: 0,
  });

  if (image.isError) {
    return (
      <Card>
        <Waiting query={image} />
      </Card>
    );
  }
  const aspectRatio = SHAPES[pairRatio];
  return (
    <View
      className="w-full self-center overflow-hidden rounded-xl border border-line bg-header"
      style={{ maxWidth: tallest * aspectRatio }}>
      <View style={{ aspectRatio }}>
        {!!image.data && (
          <Image
            accessible
            aria-label={`Before and after of ${name}`}
            source={{ uri: workspace.services.files.uri(image.data) }}
            resizeMode="contain"
            fadeDuration={0}
            style={{ flex: 1 }}
          />
        )}
      </View>
      {image.isFetching && (
        <View className="absolute inset-0 bg-card/70">
          <Waiting query={image} />
        </View>
      )}
    </View>
  );
};
