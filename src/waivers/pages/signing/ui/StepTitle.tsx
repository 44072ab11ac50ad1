import { View } from 'react-native';
import { Icon, Text } from '@/components';

/** The tick has its room from the start, so that the title never wraps anew when it appears. */
export const StepTitle = ({ title, done }: { title: string; done: boolean }) => (
  <View className="flex-row items-center gap-2">
    <Text role="heading" variant="strong" className="flex-1">
      {title}
    </Text>
    <View className="h-7 w-6 justify-center">
      {done && (
        <View accessible role="img" aria-label="Done">
          <Icon name="check-circle" size={24} tone="done" />
        </View>
      )}
    </View>
  </View>
);
