import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { askToDiscard, Button, FormField, Sheet } from '@/components';
import { useAction } from '@/hooks';
import type { DamageType } from '@/storage';
import { addDamageType } from '../actions/add-damage-type.action';
import { newTypeSchema } from '../helpers/damage-type.helper';

interface Props {
  label?: string;
  /** Gets the new type, or the one that had the name already. */
  onSaved: (type: DamageType) => void;
  onClose: () => void;
}

export const NewTypeSheet = ({ label = '', onSaved, onClose }: Props) => {
  const form = useForm({ resolver: zodResolver(newTypeSchema), defaultValues: { label } });
  const add = useAction(addDamageType);
  const submit = form.handleSubmit(values => add.mutate(values, { onSuccess: onSaved }));
  const { isDirty } = form.formState;

  const confirmClose = async () => {
    if (!isDirty || (await askToDiscard())) onClose();
  };

  return (
    <Sheet
      title="New damage type"
      onClose={confirmClose}
      footer={<Button title="Save type" busy={add.isPending} onPress={() => submit()} />}>
      <FormField
        control={form.control}
        name="label"
        label="Name"
        placeholder="Rusted railing"
        hint="It joins the list for every job."
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
};
