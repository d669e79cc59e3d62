import type { FlagId } from '@erg/core/race/verdict';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

export function FlagsNotice({ flags, note }: { flags: readonly FlagId[]; note?: string }) {
  const { t } = useTranslation();
  if (flags.length === 0) return null;
  const sentences = [...flags.map((flag) => t(`diagnostics.flag.${flag}`)), note];
  return (
    <Notice
      tone="warning"
      icon="flag-outline"
      title={t('diagnostics.flagsTitle')}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
