import { Controller, type Control } from 'react-hook-form';
import { FormField, Section, SideBySide } from '@/components';
import type { Profile } from '@/storage';
import { LogoRow } from './LogoRow';
import { SignatureRow } from './SignatureRow';

const AS_TYPED = { autoCorrect: false, autoCapitalize: 'characters' } as const;

export const BusinessFields = ({ control }: { control: Control<Profile> }) => (
  <>
    <Section title="Heads every page you export">
      <FormField
        control={control}
        name="name"
        label="Business name"
        icon="domain"
        autoCapitalize="words"
        autoComplete="organization"
      />
    </Section>
    <FormField
      control={control}
      name="phone"
      label="Phone"
      placeholder="Optional"
      inputMode="tel"
      autoComplete="tel"
    />
    <FormField
      control={control}
      name="email"
      label="Email"
      placeholder="Optional"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
    />
    <SideBySide>
      <FormField
        control={control}
        name="policyNo"
        label="Liability policy"
        placeholder="Optional"
        {...AS_TYPED}
      />
      <FormField
        control={control}
        name="taxId"
        label="Tax ID"
        placeholder="Optional"
        hint="Prints on every page"
        {...AS_TYPED}
      />
    </SideBySide>
    <Controller
      control={control}
      name="logo"
      render={({ field }) => <LogoRow value={field.value} onChange={field.onChange} />}
    />
    <Controller
      control={control}
      name="signature"
      render={({ field }) => <SignatureRow value={field.value} onChange={field.onChange} />}
    />
  </>
);
