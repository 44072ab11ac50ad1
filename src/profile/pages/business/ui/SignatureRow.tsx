import { useState } from 'react';
import { askToDiscard, Button, FieldError, InkPad, InkView, Row, Sheet, Text } from '@/components';
import { isMark } from '@/helpers/ink.helper';
import type { Ink } from '@/interfaces';

interface Props {
  value: Ink | null;
  onChange: (ink: Ink) => void;
}

const SignatureSheet = ({ value, onChange, onClose }: Props & { onClose: () => void }) => {
  const [ink, setInk] = useState<Ink | null>(null);
  const [attempt, setAttempt] = useState(0);
  const usable = ink && isMark(ink) ? ink : null;
  return (
    <Sheet
      title="Your signature"
      onClose={async () => (!usable || (await askToDiscard())) && onClose()}
      footer={
        <Button
          title="Use this signature"
          disabled={!usable}
          onPress={() => {
            if (usable) onChange(usable);
            onClose();
          }}
        />
      }>
      <Text tone="muted">
        {value
          ? 'A new signature goes on new waivers. Those already started or signed keep the old one.'
          : 'Draw it once. It prints beside the customer’s on each waiver.'}
      </Text>
      <InkPad
        key={attempt}
        kind="signature"
        label="Signature"
        placeholder="Sign here"
        onStroke={setInk}
      />
      <FieldError message={ink && !usable ? 'That is too small to be a signature.' : undefined} />
      <Button
        title="Clear"
        variant="plain"
        size="sm"
        icon="eraser"
        disabled={!ink}
        className="self-end"
        onPress={() => {
          setInk(null);
          setAttempt(attempt + 1);
        }}
      />
    </Sheet>
  );
};

export const SignatureRow = (props: Props) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="draw-pen"
        title="Your signature"
        subtitle={props.value ? 'Tap to draw it again' : 'Drawn once, printed on each waiver'}
        trailing={
          props.value ? (
            <InkView ink={props.value} label="Drawn" className="h-11 w-22" />
          ) : undefined
        }
        onPress={() => setOpen(true)}
      />
      {open && <SignatureSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
};
