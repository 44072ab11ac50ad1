import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Mark, Page, ScrollBody, Text } from '@/components';
import type { PageProps } from '@/interfaces';
import { UnitsRow } from '../../components/UnitsRow';
import { BLANK_PROFILE } from '../../helpers/business.helper';
import { useBusinessForm } from '../../hooks/useBusinessForm';
import { BusinessFields } from './ui/BusinessFields';

export const WelcomePage = ({ navigation }: PageProps<'Welcome'>) => {
  const form = useBusinessForm(BLANK_PROFILE, () =>
    navigation.reset({ routes: [{ name: 'Jobs' }] })
  );
  return (
    <Page footer={<Button title="Save profile" busy={form.isSaving} onPress={form.submit} />}>
      <View className="bg-header" style={{ height: useSafeAreaInsets().top }} />
      <ScrollBody>
        <View className="bg-header">
          <View className="w-full max-w-form gap-2 self-center px-4 py-5">
            <View className="flex-row items-center justify-between">
              <Mark size={52} />
              <Button
                title="Restore"
                variant="glass"
                size="sm"
                onPress={() => navigation.navigate('Restore')}
              />
            </View>
            <Text role="heading" variant="display" tone="white">
              {'The property,\nas you found it.'}
            </Text>
            <Text tone="header-muted">No account. Everything stays on this phone.</Text>
          </View>
        </View>
        <View className="w-full max-w-form gap-2.5 self-center p-4">
          <BusinessFields control={form.control} />
          <UnitsRow />
        </View>
      </ScrollBody>
    </Page>
  );
};
