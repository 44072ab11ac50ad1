import { Banner, Button, Placeholder, TabPage, Text, Waiting } from '@/components';
import { countOf } from '@/helpers/text.helper';
import { useStack } from '@/hooks';
import { useMonthlyTotals } from '../../hooks/useMonthlyTotals';
import { MonthCard } from './ui/MonthCard';
import { ProductRow } from './ui/ProductRow';

const TAB = { title: 'Chemicals', icon: 'flask-outline' } as const;

export const ChemicalsPage = () => {
  const stack = useStack();
  const { load, shown, setMonth, unreadableJobs } = useMonthlyTotals();

  if (!load.isSuccess) {
    return (
      <TabPage {...TAB}>
        <Waiting query={load} />
      </TabPage>
    );
  }
  return (
    <TabPage {...TAB} tally={shown ? countOf(shown.entries, 'entry', 'entries') : undefined}>
      {unreadableJobs > 0 && (
        <Banner
          tone="warning"
          title="These totals may be short"
          message={`They leave out ${countOf(unreadableJobs, 'job')} that can’t be read.`}
        />
      )}
      {shown ? (
        <>
          <MonthCard {...shown} onChange={setMonth} />
          {shown.totals.map(total => (
            <ProductRow key={total.product} total={total} />
          ))}
          {shown.entries > 0 && (
            <Text variant="caption" tone="muted" className="px-1">
              Volumes are of the mix as applied. Concentrate is the volume times its strength.
            </Text>
          )}
        </>
      ) : (
        <Placeholder
          icon={TAB.icon}
          title="No chemicals logged yet"
          message="Add an entry to a job’s chemical log, and each product’s monthly total shows here.">
          <Button
            title="Choose a job"
            variant="outline"
            onPress={() => stack.reset({ routes: [{ name: 'Jobs' }] })}
          />
        </Placeholder>
      )}
    </TabPage>
  );
};
