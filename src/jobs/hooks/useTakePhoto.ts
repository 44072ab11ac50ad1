import { useRef } from 'react';
import { toast } from '@/components';
import { useAction, useWorkspace } from '@/hooks';
import { explainFailure, type Photo } from '@/storage';
import { takePhoto } from '../actions/take-photo.action';

/** One photo for each opening of the camera: only a failed save frees the shutter again. */
export const useTakePhoto = (onTaken: (photo: Photo) => void) => {
  const { services } = useWorkspace();
  // A second tap can come before the render that disables the shutter.
  const pressed = useRef(false);
  const hasFailed = useRef(false);
  const { mutate, isPending, isSuccess } = useAction(takePhoto, {
    onError: async error => {
      toast('error', `Photo not saved. ${await explainFailure(services, error)}`);
      hasFailed.current = true;
      pressed.current = false;
    },
    // Replaces the error toast, which would otherwise stay visible over the saved photo.
    onSuccess: () => {
      if (hasFailed.current) toast('success', 'Photo saved.');
    },
  });

  const take = (input: Parameters<typeof takePhoto>[1]) => {
    if (pressed.current) return;
    pressed.current = true;
    mutate(input, { onSuccess: photo => onTaken(photo) });
  };
  return { take, busy: isPending || isSuccess };
};
