import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useDiscardGuard } from '@/components';
import { useAction } from '@/hooks';
import type { Profile } from '@/storage';
import { saveProfile } from '../actions/save-profile.action';
import { businessSchema } from '../helpers/business.helper';

export const useBusinessForm = (profile: Profile, onSaved: () => void) => {
  const form = useForm({ defaultValues: profile, resolver: zodResolver(businessSchema) });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const save = useAction(saveProfile, {
    onSuccess: () => {
      allowLeaving();
      onSaved();
    },
  });
  return {
    control: form.control,
    isSaving: save.isPending,
    submit: form.handleSubmit(values => save.mutate(values)),
  };
};
