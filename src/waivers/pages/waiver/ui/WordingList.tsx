import { View } from 'react-native';
import { Card, InkView, Section, Text } from '@/components';
import { capitalize } from '@/helpers/text.helper';
import { formatDateTime } from '@/helpers/time.helper';
import type { Ink } from '@/interfaces';
import { useSettings } from '@/profile/ui';
import type { Initials, Waiver } from '@/storage';

type Item = Waiver['clauses'][number] & {
  initials?: Pick<Initials, 'method' | 'at'> & { ink?: Ink };
};

/** Wording that can no longer change, with the initials given to it. */
export const WordingList = ({ title, clauses }: { title: string; clauses: Item[] }) => {
  const { dateOrder } = useSettings();
  return (
    <Section title={title}>
      <Card padding="none" className="px-4">
        {clauses.map(({ initials, ...clause }, index) => (
          <View
            key={clause.key}
            className={`gap-1 border-line py-3 ${index > 0 ? 'border-t' : 'border-t-0'}`}>
            <View className="flex-row items-center gap-3">
              <View className="flex-1">
                <Text variant="strong">{`${index + 1}. ${clause.title}`}</Text>
                {initials && (
                  <Text variant="tiny" tone="muted">
                    {`${capitalize(initials.method)} ${formatDateTime(initials.at, dateOrder)}`}
                  </Text>
                )}
              </View>
              {initials?.ink && (
                <InkView
                  ink={initials.ink}
                  label={`Initials for ${clause.title}`}
                  className="h-9 w-16"
                />
              )}
            </View>
            <Text>{clause.body}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
};
