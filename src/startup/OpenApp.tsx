import { DoubleTapShield, ErrorBoundary, Theme, ToastHost } from '@/components';
import { RootStack } from '@/navigation/RootStack';
import { useProfile, useSettings } from '@/profile/ui';

/** The app once its data is open. A profile that cannot be read hides no job. */
export const OpenApp = () => {
  const profile = useProfile();
  return (
    <Theme choice={useSettings().theme}>
      <DoubleTapShield>
        <ErrorBoundary>
          {profile.isFetched && <RootStack first={profile.data === null ? 'Welcome' : 'Jobs'} />}
        </ErrorBoundary>
        <ToastHost />
      </DoubleTapShield>
    </Theme>
  );
};
