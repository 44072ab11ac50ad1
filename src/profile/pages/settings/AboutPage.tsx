import { View } from 'react-native';
import { Mark, Row, Screen, Section, Text } from '@/components';
import { useWorkspace } from '@/hooks';

export const AboutPage = () => (
  <Screen title="About">
    <View className="flex-row items-center gap-4 py-2">
      <View className="h-18 w-18 items-center justify-center rounded-2xl border border-white/15 bg-header">
        <Mark size={50} />
      </View>
      <View className="flex-1">
        <Text variant="heading">Asfound</Text>
        <Text tone="muted">Version {useWorkspace().services.system.appVersion}</Text>
      </View>
    </View>
    <Section title="Privacy">
      <Row
        icon="cellphone-lock"
        title="Your records stay on this phone"
        subtitle="There is no account, server, advertising or analytics. A record leaves only when you share an export or make a backup. Deleting the app deletes its records."
      />
      <Row
        icon="crosshairs-gps"
        title="Location"
        subtitle="Read only while you work on a job, and kept with its photos and signature. Paired images carry none."
      />
      <Row
        icon="microphone-outline"
        title="Voice notes"
        subtitle="The phone itself turns speech into text. No audio is kept or sent."
      />
      <Row
        icon="credit-card-outline"
        title="Payments"
        subtitle="Your app store handles them, and tells Asfound only which plan you have."
      />
    </Section>
    <Section title="What a record shows">
      <Row
        icon="shield-lock-outline"
        title="Hashes and the seal"
        subtitle="They show whether files and facts still match what was recorded. Times come from this phone’s clock, and places from its GPS."
      />
      <Row
        icon="scale-balance"
        title="Not legal advice"
        subtitle="Have a lawyer check the waiver’s wording for the places where you work."
      />
    </Section>
  </Screen>
);
