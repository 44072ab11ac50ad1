import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import {
  Button,
  ChooseMany,
  FormField,
  Screen,
  Section,
  useSubmit,
  type IconName,
  type Scroller,
} from '@/components';
import { ELEVATIONS, SURFACES } from '@/constants/trade';
import { capitalize, countOf } from '@/helpers/text.helper';
import type { Job, Templates, Workspace } from '@/storage';
import { templateOrDefault } from '@/waivers';
import { useTemplates, WaitingForTemplates } from '@/waivers/ui';
import { ServicesField } from '../../../components/ServicesField';
import { jobDetailsSchema, type JobDetails } from '../../../helpers/job-details.helper';
import { TemplateChoice } from './TemplateChoice';

interface Props {
  title: string;
  button: { title: string; icon: IconName };
  /** The job whose details the form starts from. */
  from?: Job;
  /** Hides the template choice, which cannot affect an open waiver snapshot. */
  hasSnapshot?: boolean;
  /** Gives null when the user thinks better of it. */
  save: (workspace: Workspace, details: JobDetails) => Promise<Job | null>;
  onSaved: (job: Job) => void;
}

const Form = ({
  title,
  button,
  templates,
  from,
  hasSnapshot = false,
  save,
  onSaved,
}: Props & { templates: Templates }) => {
  const scroller = useRef<Scroller>(null);
  const form = useForm({
    resolver: zodResolver(jobDetailsSchema),
    defaultValues: {
      customerName: from?.customerName ?? '',
      site: from?.site ?? '',
      services: from?.services ?? [],
      surfaces: from?.surfaces ?? [],
      templateId: templateOrDefault(templates, from?.templateId).id,
    },
  });
  const { control } = form;
  const services = useWatch({ control, name: 'services' });
  const { submit, busy } = useSubmit(form, save, onSaved);
  const showErrors = () => scroller.current?.scrollTo({ y: 0 });

  return (
    <Screen
      title={title}
      subtitle={countOf(ELEVATIONS.length + services.length, 'stop')}
      scrollRef={scroller}
      footer={<Button {...button} busy={busy} onPress={() => submit(showErrors)} />}>
      <FormField
        control={control}
        name="customerName"
        label="Customer name"
        icon="account-outline"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('site')}
      />
      <FormField
        control={control}
        name="site"
        label="Site address"
        icon="map-marker-outline"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Section title="Services">
        <ServicesField control={control} name="services" />
      </Section>
      <Section title="Surfaces">
        <Controller
          control={control}
          name="surfaces"
          render={({ field }) => (
            <ChooseMany
              label="Surfaces"
              options={SURFACES}
              nameOf={capitalize}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      {!hasSnapshot && (
        <Controller
          control={control}
          name="templateId"
          render={({ field }) => (
            <TemplateChoice templates={templates} value={field.value} onChange={field.onChange} />
          )}
        />
      )}
    </Screen>
  );
};

export const JobForm = (props: Props) => {
  const templates = useTemplates();
  return templates.data ? (
    <Form {...props} templates={templates.data} />
  ) : (
    <Screen title={props.title}>
      <WaitingForTemplates query={templates} />
    </Screen>
  );
};
