import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { askToDiscard, Button, FormField, Sheet } from '@/components';
import { useAction } from '@/hooks';
import type { Template, Workspace } from '@/storage';
import { templateNameSchema } from '../../../helpers/template.helper';

interface Props<Result> {
  title: string;
  button: string;
  hint?: string;
  name?: string;
  /** The templates whose names are taken. */
  others: Template[];
  save: (workspace: Workspace, name: string) => Promise<Result>;
  onSaved?: (result: Result) => void;
  onClose: () => void;
}

export const TemplateNameSheet = <Result,>(props: Props<Result>) => {
  const { title, button, hint, name = '', others, save, onSaved, onClose } = props;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(templateNameSchema(others)),
    defaultValues: { name },
  });
  const { isDirty, isSubmitting } = formState;
  const { mutate, isPending } = useAction(save, {
    onSuccess: result => {
      onClose();
      onSaved?.(result);
    },
  });
  const busy = isSubmitting || isPending;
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
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
};
