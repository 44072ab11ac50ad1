import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useAction } from '@/hooks';
import type { Waiver } from '@/storage';
import { saveSignerName } from '../actions/fill-waiver.action';
import { signWaiver } from '../actions/sign-waiver.action';
import { signerSchema } from '../helpers/waiver.helper';

const SAVE_NAME_AFTER_MS = 400;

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

  useEffect(() => {
    if (signing || signerName === saved.signerName) return;
    const timer = setTimeout(() => saveName({ jobId, signerName }), SAVE_NAME_AFTER_MS);
    return () => clearTimeout(timer);
  }, [jobId, saveName, saved.signerName, signerName, signing]);

  const sign = () => {
    Keyboard.dismiss();
    mutate({ jobId, signerName });
  };
  return { control, waiver: { ...saved, signerName }, signing, sign };
};
