import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { hues, usePalette } from '@/lib/theme';
import { useNavigator } from '@/lib/useNavigator';
import { useDataDownload, useSigningOut } from '../hooks';

export function AccountActions({ email }: { email: string }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const palette = usePalette();
  const download = useDataDownload();
  const signingOut = useSigningOut();
  const busy = <ActivityIndicator aria-hidden color={palette.secondary} />;
  return (
    <Section layout="group" title={t('profile.account')} footer={t('common.independence')}>
      <ListRow
        leading={<Glyph name="download" color={hues.ski} />}
        title={t('profile.download')}
        subline={t('profile.downloadHint')}
        trailing={download.isPending && busy}
        onPress={download.mutate}
      />
      <ListRow
        leading={<Glyph name="log-out" color={hues.slate} />}
        title={t('profile.signOut.action')}
        subline={email}
        trailing={signingOut.isPending && busy}
        onPress={signingOut.mutate}
      />
      <ListRow
        leading={<Glyph name="trash" color={palette.dangerFill} />}
        title={t('profile.deletion.title')}
        tone="danger"
        onPress={() => navigator.navigate('AccountDeletion')}
      />
    </Section>
  );
}
