import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useAction } from '@/hooks';
import type { Waiver } from '@/storage';
import { saveSignerName } from '../actions/fill-waiver.action';
import { signWaiver } from '../actions/sign-waiver.action';
import { signerSchema } from '../helpers/waiver.helper';
import { useAutosave } from './useAutosave';

/** Holds the name's field, saves it at each pause in the typing, and signs with what it shows. */
export const useSignWaiver = (jobId: string, saved: Waiver) => {
  const { control } = useForm({
    resolver: zodResolver(signerSchema),
    mode: 'onChange',
    defaultValues: { signerName: saved.signerName },
  });
  const signerName = signerSchema.safeParse(useWatch({ control })).data?.signerName ?? '';
  const { mutate: saveName } = useAction(saveSignerName);
  const { mutate, isPending, isSuccess } = useAction(signWaiver);
  const signing = isPending || isSuccess;

  useAutosave(signerName, !signing && signerName !== saved.signerName, () =>
    saveName({ jobId, signerName })
  );

  const sign = () => {
    Keyboard.dismiss();
    mutate({ jobId, signerName });
  };
  return { control, waiver: { ...saved, signerName }, signing, sign };
};
