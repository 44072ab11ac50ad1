import type { Ref } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';
import { Button, Card, ChooseOne, FormField, InkPad, Text } from '@/components';
import { capitalize } from '@/helpers/text.helper';
import { useAction } from '@/hooks';
import { SIGNER_ROLES, type Waiver } from '@/storage';
import { saveSignature, saveSignerRole } from '../../../actions/fill-waiver.action';
import { clausesLeft } from '../../../helpers/waiver.helper';
import { useSavedPad } from '../../../hooks/useSavedPad';
import { StepTitle } from './StepTitle';

interface Props {
  jobId: string;
  /** With the name as it stands in the field. */
  waiver: Waiver;
  control: Control<{ signerName: string }>;
  signatureRef: Ref<View>;
}

export const SignerCard = ({ jobId, waiver, control, signatureRef }: Props) => {
  const { signerName, signerRole, signature } = waiver;
  const pad = useSavedPad(signature, (workspace, ink) => saveSignature(workspace, { jobId, ink }));
  const { mutate: saveRole } = useAction(saveSignerRole);
  const done = !!signerName && !!signature;

  return (
    <Card
      highlighted={!done && waiver.photosSeen && clausesLeft(waiver).length === 0}
      className="gap-3">
      <StepTitle title="Your name and signature" done={done} />
      <FormField
        control={control}
        name="signerName"
        label="Full name"
        autoCapitalize="words"
        // The phone is the contractor's, and would offer the contractor's name.
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <View className="gap-1">
        <Text variant="label">Your role (optional)</Text>
        <ChooseOne
          label="Your role"
          options={SIGNER_ROLES}
          nameOf={capitalize}
          value={signerRole}
          onChange={role => saveRole({ jobId, signerRole: role === signerRole ? null : role })}
        />
      </View>
      <Text>{waiver.statements.consent}</Text>
      <View ref={signatureRef} collapsable={false} className="w-full max-w-[460px] self-center">
        <InkPad
          key={pad.key}
          kind="signature"
          label="Signature"
          placeholder="Sign here"
          initial={pad.initial}
          onStroke={pad.onStroke}
        />
        <View className="-mb-2 -mr-3 flex-row items-center">
          <Text
            aria-live="polite"
            variant="caption"
            tone="danger"
            numberOfLines={1}
            className="flex-1">
            {pad.tooSmall && 'Draw a little larger.'}
          </Text>
          <Button
            title="Clear"
            variant="plain"
            size="sm"
            disabled={!signature && !pad.tooSmall}
            onPress={pad.clear}
          />
        </View>
      </View>
    </Card>
  );
};
