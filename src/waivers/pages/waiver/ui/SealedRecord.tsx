import { View } from 'react-native';
import { Banner, Card, Icon, IconTile, InkView, Row, Section, Text } from '@/components';
import { capitalize, dotted } from '@/helpers/text.helper';
import { formatDateTime } from '@/helpers/time.helper';
import { useStack } from '@/hooks';
import { Thumbnail } from '@/jobs/ui';
import { useSettings } from '@/profile/ui';
import type { Job } from '@/storage';
import {
  isRecordUnaltered,
  type CheckedInk,
  type CheckedRecord,
} from '../../../actions/read-record.action';
import { PhotoStrip } from '../../../components/PhotoStrip';
import { SealFacts } from '../../../components/SealFacts';
import { WordingList } from './WordingList';

const STATUS_ICONS = {
  signed: { name: 'shield-check', tone: 'success' },
  absent: { name: 'door-closed', tone: 'warning' },
  altered: { name: 'shield-alert', tone: 'danger' },
} as const;

const hasAllInk = ({ record, ink }: CheckedRecord) =>
  [
    ...(record.waiver ? [ink.customer] : []),
    ...(record.business.signatureSha256 ? [ink.contractor] : []),
    ...Object.values(ink.initials),
  ].every(checkedInk => checkedInk !== null);

const Signature = ({ of, name, ink }: { of: string; name: string; ink: CheckedInk | null }) =>
  ink && (
    <Card className="min-w-40 flex-1 gap-2">
      <Text variant="overline" tone="muted">
        {of}
      </Text>
      <InkView ink={ink.ink} label={`${of}’s signature`} className="h-16 w-full" />
      <View className="border-t border-edge pt-2">
        <Text variant="caption">{name}</Text>
      </View>
    </Card>
  );

/** What was agreed, or that nothing was, as the sealed text tells it. */
export const SealedRecord = ({ job, ...checked }: CheckedRecord & { job: Job }) => {
  const { record, seal, ink } = checked;
  const { waiver, absence } = record;
  const isIntact = isRecordUnaltered(checked) && hasAllInk(checked);
  const lockStatus = waiver ? 'signed' : 'absent';
  const stack = useStack();
  const { dateOrder } = useSettings();
  const open = (photoId: string) => stack.push('Photo', { jobId: job.id, photoId });
  const notices = [...(absence ? [absence.noticePhoto] : []), ...record.earlierNotices];

  return (
    <>
      {!isIntact && (
        <Banner
          tone="danger"
          title="This record does not match its seal"
          message="It was changed or damaged after the job was locked. A backup may hold a sound copy."
        />
      )}
      <Card className="gap-3">
        <View className="flex-row items-center gap-3 border-b border-line pb-3">
          <IconTile {...STATUS_ICONS[isIntact ? lockStatus : 'altered']} />
          <View className="flex-1">
            <Text role="heading" variant="title">
              {waiver ? `Signed by ${waiver.signerName}` : 'Not signed'}
            </Text>
            <Text variant="caption" tone="muted">
              {absence
                ? `Customer absent: ${absence.reason}`
                : 'Photos, pins and wording are locked'}
            </Text>
          </View>
        </View>
        <SealFacts of={record} seal={seal} />
      </Card>
      {notices.map(({ id, takenAt }) => (
        <Row
          key={id}
          leading={<Thumbnail jobId={job.id} photoId={id} />}
          title={waiver ? 'Door notice left earlier' : 'Door notice'}
          subtitle={formatDateTime(takenAt, dateOrder)}
          onPress={() => open(id)}
        />
      ))}
      {absence && (
        <Section title="Pre-wash photos">
          <Card className="gap-2">
            <PhotoStrip job={job} onOpen={open} />
          </Card>
        </Section>
      )}
      {absence && absence.unsignedClauses.length > 0 && (
        <WordingList title="Wording that was not signed" clauses={absence.unsignedClauses} />
      )}
      {waiver && (
        <>
          <View className="flex-row flex-wrap gap-2.5">
            <Signature
              of="Customer"
              name={dotted(waiver.signerName, waiver.signerRole && capitalize(waiver.signerRole))}
              ink={ink.customer}
            />
            <Signature of="Contractor" name={record.business.name} ink={ink.contractor} />
          </View>
          <WordingList
            title="What was agreed"
            clauses={waiver.clauses.map(clause => ({
              ...clause,
              initials: { ...clause.initials, ink: ink.initials[clause.key]?.ink },
            }))}
          />
          <Section title="What was confirmed">
            <Card className="gap-2">
              <PhotoStrip job={job} onOpen={open} />
              {Object.values(waiver.statements).map(statement => (
                <View key={statement} className="flex-row gap-2">
                  <Icon name="check" tone="success" />
                  <Text className="flex-1">{statement}</Text>
                </View>
              ))}
            </Card>
          </Section>
        </>
      )}
    </>
  );
};
