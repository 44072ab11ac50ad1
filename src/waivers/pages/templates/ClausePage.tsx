import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { ask, Button, FormField, Screen, Section, toast, ToggleRow, useSubmit } from '@/components';
import { SERVICES } from '@/constants/trade';
import { useAction } from '@/hooks';
import type { PageProps } from '@/interfaces';
import { ServicesField } from '@/jobs/ui';
import { deleteClause, resetClause, saveClause } from '../../actions/edit-clauses.action';
import { LegalNotice } from '../../components/LegalNotice';
import { clauseFormSchema, standardClause, type ClauseForm } from '../../helpers/template.helper';
import { withTemplate } from './ui/withTemplate';

const BLANK: ClauseForm = { title: '', body: '', enabled: true, services: [...SERVICES] };

/** A standard clause goes back to its wording; one's own has none to go back to. */
const RESET = {
  title: 'Reset block to default',
  icon: 'restore',
  action: resetClause,
  done: 'Clause reset to its default',
  question: {
    title: 'Reset this clause?',
    message: 'Its title, wording, services and switch go back to the standard ones.',
    yes: 'Reset clause',
  },
} as const;

const DELETE = {
  title: 'Delete clause',
  icon: 'trash-can-outline',
  action: deleteClause,
  done: 'Clause deleted',
  question: {
    title: 'Delete this clause?',
    message: 'Waivers already started or signed keep it.',
    yes: 'Delete clause',
  },
} as const;

export const ClausePage = withTemplate<PageProps<'Clause'>>(({ template, route, navigation }) => {
  const { templateId, clauseKey } = route.params;
  const form = useForm({
    resolver: zodResolver(clauseFormSchema),
    defaultValues: template.clauses.find(({ key }) => key === clauseKey) ?? BLANK,
  });
  const { control } = form;
  const { busy, submit, release } = useSubmit(
    form,
    (workspace, clause) => saveClause(workspace, { ...clause, templateId, clauseKey }),
    () => navigation.goBack()
  );

  const undo = clauseKey && standardClause(clauseKey) ? RESET : DELETE;
  const { mutate } = useAction(undo.action, {
    onSuccess: () => {
      release();
      navigation.goBack();
      toast('success', undo.done);
    },
  });

  return (
    <Screen
      title={clauseKey ? 'Edit clause' : 'New clause'}
      subtitle={template.name}
      footer={<Button title="Save clause" busy={busy} onPress={() => submit()} />}>
      <FormField control={control} name="title" label="Title" placeholder="Solar panels" />
      <FormField
        control={control}
        name="body"
        label="Wording"
        placeholder="What can happen, and what the customer agrees to do"
        hint="Waivers already started or signed keep their wording."
        multiline
        style={{ minHeight: 180 }}
      />
      <Section title="Shown for these services">
        <ServicesField control={control} name="services" />
      </Section>
      <Controller
        control={control}
        name="enabled"
        render={({ field }) => (
          <ToggleRow
            kind="switch"
            title="On by default"
            subtitle="You can still switch it for each job"
            className="mt-2"
            checked={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {!!clauseKey && (
        <Button
          title={undo.title}
          icon={undo.icon}
          variant={undo === DELETE ? 'danger' : 'quiet'}
          size="md"
          onPress={async () =>
            (await ask({ ...undo.question, danger: true })) && mutate({ templateId, clauseKey })
          }
        />
      )}
      <LegalNotice />
    </Screen>
  );
});
