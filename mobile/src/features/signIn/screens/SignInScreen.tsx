import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { needsHttps } from '@/services/auth/signInPage';
import { useSession } from '@/store/session';
import emblem from '../../../../assets/icon.png';
import { StrokeCurves } from '../components/StrokeCurves';
import { usePersonas, useSigningIn } from '../hooks';

export function SignInScreen() {
  const { t } = useTranslation();
  const personas = usePersonas().data ?? [];
  const signingIn = useSigningIn();
  const cause = useSession((session) => (session.status === 'signedOut' ? session.cause : 'none'));
  const trouble = signingIn.isError ? 'signInFailed' : cause;
  return (
    <Screen
      footer={
        <Stack gap="medium">
          {needsHttps && <Notice tone="warning" message={t('signIn.needsHttps')} />}
          {trouble !== 'none' && <Notice tone="warning" message={t(`signIn.${trouble}`)} />}
          <Button
            label={t('signIn.action')}
            isBusy={signingIn.isPending}
            disabled={needsHttps}
            onPress={() => signingIn.mutate(null)}
          />
          <Text preset="note" tone="secondary" centered>
            {t('common.independence')}
          </Text>
        </Stack>
      }
    >
      <StrokeCurves />
      <Stack gap="medium" style={styles.centred}>
        <Image aria-hidden alt="" source={emblem} style={styles.emblem} />
        <Text role="heading" preset="hero" centered>
          {t('common.appName')}
        </Text>
        <Text tone="secondary" centered style={styles.tagline}>
          {t('signIn.tagline')}
        </Text>
      </Stack>
      {personas.length > 0 && (
        <Stack>
          <Text preset="overline" tone="secondary" centered>
            {t('signIn.demo')}
          </Text>
          <Stack row style={styles.personas}>
            {personas.map(({ key, token }) => (
              <Button
                key={key}
                kind="soft"
                label={t(`signIn.persona.${key}`)}
                onPress={() => signingIn.mutate(token)}
              />
            ))}
          </Stack>
        </Stack>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  emblem: { width: 80, height: 80, borderRadius: 40 },
  tagline: { maxWidth: 260 },
  personas: { flexWrap: 'wrap', justifyContent: 'center' },
});
