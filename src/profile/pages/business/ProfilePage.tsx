import { Banner, Button, Screen, Text } from '@/components';
import type { PageProps } from '@/interfaces';
import { BLANK_PROFILE } from '../../helpers/business.helper';
import { useBusinessForm } from '../../hooks/useBusinessForm';
import { useProfile } from '../../hooks/useProfile';
import { BusinessFields } from './ui/BusinessFields';

export const ProfilePage = ({ navigation }: PageProps<'Profile'>) => {
  const { data, error } = useProfile();
  const form = useBusinessForm(data ?? BLANK_PROFILE, navigation.goBack);
  return (
    <Screen
      title="Business profile"
      footer={<Button title="Save profile" busy={form.isSaving} onPress={form.submit} />}>
      {error && <Banner tone="danger" title="Enter your details again" message={error.message} />}
      <BusinessFields control={form.control} />
      <Text variant="caption" tone="muted">
        Photos already taken and waivers already started keep the details that they were made with.
      </Text>
    </Screen>
  );
};
