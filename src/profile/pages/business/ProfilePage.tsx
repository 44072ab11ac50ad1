import { Banner, Button, Screen, Text, Waiting } from '@/components';
import type { PageProps } from '@/interfaces';
import { UnreadableDocument } from '@/storage';
import { BLANK_PROFILE } from '../../helpers/business.helper';
import { useBusinessForm } from '../../hooks/useBusinessForm';
import { useProfile } from '../../hooks/useProfile';
import { BusinessFields } from './ui/BusinessFields';

const TITLE = 'Business profile';

const ProfileForm = ({ onSaved }: { onSaved: () => void }) => {
  const { data, error } = useProfile();
  const form = useBusinessForm(data ?? BLANK_PROFILE, onSaved);
  return (
    <Screen
      title={TITLE}
      footer={<Button title="Save profile" busy={form.isSaving} onPress={form.submit} />}>
      {error && <Banner tone="danger" title="Enter your details again" message={error.message} />}
      <BusinessFields control={form.control} />
      <Text variant="caption" tone="muted">
        Photos already taken and waivers already started keep the details that they were made with.
      </Text>
    </Screen>
  );
};

export const ProfilePage = ({ navigation }: PageProps<'Profile'>) => {
  const query = useProfile();
  if (query.isSuccess || query.error instanceof UnreadableDocument) {
    return <ProfileForm onSaved={navigation.goBack} />;
  }
  // After an I/O error, saving a blank form would replace a valid profile.
  return (
    <Screen title={TITLE}>
      <Waiting query={query} />
    </Screen>
  );
};
