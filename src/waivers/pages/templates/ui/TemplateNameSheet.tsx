import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { askToDiscard, Button, FormField, Sheet } from '@/components';
import { useAction } from '@/hooks';
import type { Template, Workspace } from '@/storage';
import { templateNameSchema } from '../../../helpers/template.helper';

interface Props<Result> {
  title: string;
  button: string;
  hint?: string;
  name?: string;
  /** Unsaved text to show on mount, in place of `name`. */
  draft?: string;
  onDraftChange?: (draft: string) => void;
  /** The templates whose names are taken. */
  others: Template[];
  save: (workspace: Workspace, name: string) => Promise<Result>;
  onSaved?: (result: Result) => void;
  onClose: () => void;
}

export const TemplateNameSheet = <Result,>(props: Props<Result>) => {
  const { title, button, hint, name = '', others, save, onSaved, onClose } = props;
  const { draft = name, onDraftChange } = props;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(templateNameSchema(others)),
    defaultValues: { name: draft },
  });
  const typedName = useWatch({ control, name: 'name' });
  useEffect(() => {
    onDraftChange?.(typedName);
  }, [onDraftChange, typedName]);
  const isDirty = typedName !== name;
  const { mutate, isPending } = useAction(save, {
    onSuccess: result => {
      onClose();
      onSaved?.(result);
    },
  });
  const busy = formState.isSubmitting || isPending;
  const submit = () => !busy && handleSubmit(typed => mutate(typed.name))();

  return (
    <Sheet
      title={title}
      onClose={async () => (!isDirty || (await askToDiscard())) && onClose()}
      footer={<Button title={button} busy={busy} onPress={submit} />}>
      <FormField
        control={control}
        name="name"
        label="Template name"
        placeholder="Storefronts"
        hint={hint}
        autoFocus
        selectTextOnFocus={name !== ''}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
};
