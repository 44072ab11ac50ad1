import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { ask, Button, Field, MAX_FONT_SCALE, Sheet, SideBySide } from '@/components';
import { useAction, useLayout, useWorkspace } from '@/hooks';
import type { Photo } from '@/storage';
import { editPin } from '../../../actions/edit-pin.action';
import { PinBadge } from '../../../components/viewer/Marker';
import { SpotCrop } from '../../../components/viewer/SpotCrop';
import type { NumberedPin } from '../../../helpers/job.helper';
import { useDeletePin } from '../../../hooks/useDeletePin';
import { noteDraftOf, type NoteDraft } from '../../../store/note-draft.store';
import { HoldToTalk } from './HoldToTalk';
import { TypePicker } from './TypePicker';

/** About five lines at a font scale of 1. A longer note scrolls inside the field. */
const NOTE_MAX_HEIGHT = 136;

const NoteField = ({ draft }: { draft: NoteDraft }) => {
  const { text, hearing, error } = useStore(draft.store);
  const { fontScale } = useWindowDimensions();
  return (
    <Field
      label="Note"
      placeholder="Where it is, and how big"
      multiline
      className="flex-1"
      style={{ maxHeight: NOTE_MAX_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) }}
      value={text}
      readOnly={hearing}
      error={error}
      onChangeText={draft.write}
    />
  );
};

interface Props {
  jobId: string;
  photo: Photo;
  pin: NumberedPin;
  onClose: () => void;
}

export const PinSheet = ({ jobId, photo, pin, onClose }: Props) => {
  const draft = noteDraftOf(useWorkspace(), jobId, pin);
  const { isNarrow } = useLayout();
  const [changingType, setChangingType] = useState(false);
  const edit = useAction(editPin);
  const remove = useDeletePin();
  const crop = { jobId, photo, spot: pin };

  // The note is saved as it is written, so this asks only about one that could not be.
  const close = async () => {
    if (!(await draft.save())) {
      const shouldDiscard = await ask({
        title: 'This note can’t be saved',
        message: `${draft.store.getState().error} Discard goes back to the note as it was last saved.`,
        yes: 'Discard',
        no: 'Keep editing',
        danger: true,
      });
      if (!shouldDiscard) return;
      draft.discard();
    }
    onClose();
  };

  // Saving first gives Undo the whole note.
  const closeAndDelete = async () => {
    onClose();
    await draft.save();
    remove.mutate({ jobId, pinId: pin.id });
  };

  if (changingType) {
    return (
      <TypePicker
        crop={crop}
        currentId={pin.typeId}
        onClose={() => setChangingType(false)}
        onPick={type => {
          edit.mutate({ jobId, pinId: pin.id, typeId: type.id });
          setChangingType(false);
        }}
      />
    );
  }
  return (
    <Sheet
      title={pin.label}
      leading={<PinBadge number={pin.number} />}
      onClose={close}
      footer={<Button title="Done" onPress={close} />}>
      <View className="flex-row gap-3">
        <SpotCrop {...crop} size={isNarrow ? 72 : 106} />
        <NoteField draft={draft} />
      </View>
      <HoldToTalk dictate={draft.dictate} />
      <SideBySide>
        <Button
          title="Change type"
          icon="swap-horizontal"
          variant="outline"
          size="md"
          onPress={() => setChangingType(true)}
        />
        <Button
          title="Delete pin"
          icon="trash-can-outline"
          variant="danger"
          size="md"
          onPress={closeAndDelete}
        />
      </SideBySide>
    </Sheet>
  );
};
