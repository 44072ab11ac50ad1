import { useState } from 'react';
import { Image } from 'react-native';
import { Button, Row, Sheet } from '@/components';
import { useAction, useWorkspace } from '@/hooks';
import type { Profile } from '@/storage';
import { pickLogo } from '../../../actions/pick-logo.action';
import { profileFile } from '../../../api/profile.api';

interface Props {
  value: Profile['logo'];
  onChange: (logo: Profile['logo']) => void;
}

export const LogoRow = ({ value, onChange }: Props) => {
  const workspace = useWorkspace();
  const [open, setOpen] = useState(false);
  const finish = (logo: Profile['logo']) => {
    setOpen(false);
    onChange(logo);
  };
  const pick = useAction(pickLogo, { onSuccess: logo => logo && finish(logo) });

  if (!value) {
    return (
      <Row
        icon="image-plus-outline"
        title="Logo"
        subtitle="Optional"
        onPress={() => pick.mutate()}
      />
    );
  }
  const source = { uri: workspace.services.files.uri(profileFile(workspace, value.path)) };
  return (
    <>
      <Row
        leading={
          <Image
            aria-hidden
            source={source}
            resizeMode="contain"
            className="h-11 w-11 rounded-lg border border-line bg-white"
          />
        }
        title="Logo"
        subtitle="Printed beside your name"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Logo" onClose={() => setOpen(false)}>
          <Image
            accessible
            aria-label="Your logo"
            source={source}
            resizeMode="contain"
            className="h-36 w-full rounded-lg border border-line bg-white"
          />
          <Button
            title="Choose another"
            icon="image-outline"
            busy={pick.isPending}
            onPress={() => pick.mutate()}
          />
          <Button title="Remove logo" variant="danger" size="md" onPress={() => finish(null)} />
        </Sheet>
      )}
    </>
  );
};
