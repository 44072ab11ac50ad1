import { Placeholder, Screen } from '@/components';

/** For a camera page whose stop or photo was removed while the page was open. */
export const NothingToShoot = () => (
  <Screen title="Camera">
    <Placeholder
      icon="image-off-outline"
      title="This is no longer in the job"
      message="Go back and choose what to shoot."
    />
  </Screen>
);
