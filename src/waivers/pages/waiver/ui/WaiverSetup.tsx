import { Button, ChooseOne, FieldError, Row, Screen, Section, Text } from '@/components';
import { useAction, useStack } from '@/hooks';
import { useProfile } from '@/profile/ui';
import type { Job } from '@/storage';
import { overrideClause, selectTemplate } from '../../../actions/set-up-waiver.action';
import { startSigning } from '../../../actions/start-signing.action';
import { ClauseSwitch } from '../../../components/ClauseSwitch';
import { LegalNotice } from '../../../components/LegalNotice';
import { WaitingForTemplates } from '../../../components/WaitingForTemplates';
import {
  clausesFor,
  nameServices,
  tallyClauses,
  templateOrDefault,
} from '../../../helpers/template.helper';
import { CLAUSE_NEEDED } from '../../../helpers/waiver.helper';
import { useTemplates } from '../../../hooks/useTemplates';
import { AbsentButton } from './AbsentButton';

export const WaiverSetup = ({ job }: { job: Job }) => {
  const jobId = job.id;
  const stack = useStack();
  const query = useTemplates();
  const profile = useProfile().data;
  const { mutate: saveTemplateId } = useAction(selectTemplate);
  const { mutate: saveOverride } = useAction(overrideClause);
  const start = useAction(startSigning, { onSuccess: () => stack.navigate('Signing', { jobId }) });
  const header = { title: 'Waiver setup', subtitle: job.site };

  const templates = query.data;
  if (!templates) {
    return (
      <Screen {...header} footer={<AbsentButton jobId={jobId} />}>
        <WaitingForTemplates query={query} />
      </Screen>
    );
  }

  const template = templateOrDefault(templates, job.templateId);
  const templateId = template.id;
  const clauses = clausesFor(template, job.services, job.clauseOverrides[templateId]);
  const isEmpty = !clauses.some(clause => clause.enabled);

  return (
    <Screen
      {...header}
      footer={
        <>
          {isEmpty && <FieldError message={CLAUSE_NEEDED} />}
          <AbsentButton jobId={jobId} />
          <Button
            title="Start signing"
            icon="draw-pen"
            disabled={isEmpty}
            busy={start.isPending}
            onPress={() => start.mutate({ jobId })}
          />
        </>
      }>
      <LegalNotice />
      {templates.length > 1 && (
        <Section title="Template">
          <ChooseOne
            label="Template"
            options={templates.map(({ id }) => id)}
            nameOf={id => templateOrDefault(templates, id).name}
            value={templateId}
            onChange={id => saveTemplateId({ jobId, templateId: id })}
          />
        </Section>
      )}
      <Section title={tallyClauses(clauses)}>
        <Text variant="caption" tone="muted">
          {clauses.length > 0
            ? `For ${nameServices(job.services)}. A switch here changes this job only.`
            : `This template has no clause for ${nameServices(job.services)}.`}
        </Text>
        {clauses.map(clause => (
          <ClauseSwitch
            key={clause.key}
            clause={clause}
            onSwitch={enabled =>
              saveOverride({ jobId, templateId, clauseKey: clause.key, enabled })
            }
          />
        ))}
      </Section>
      <Row
        icon="file-document-edit-outline"
        title="Edit the wording"
        subtitle={template.name}
        onPress={() => stack.navigate('Template', { templateId })}
      />
      {profile?.signature === null && (
        <Row
          icon="draw-pen"
          title="Add your own signature"
          subtitle="Optional. It prints beside the customer’s."
          onPress={() => stack.navigate('Profile')}
        />
      )}
    </Screen>
  );
};
