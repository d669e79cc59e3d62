import type { ReactNode } from 'react';
import { Stack } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above an input, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap="tight">
      <Text preset="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" preset="note" tone="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text preset="note" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
