import { useTranslation } from 'react-i18next';
import { NotLoaded } from '@/components/shared/Loaded';
import { OwnResultRow } from '@/components/shared/OwnResultRow';
import { PagedList } from '@/components/shared/PagedList';
import { PendingUploads } from '@/components/shared/PendingUploads';
import { StoredRaceRow } from '@/components/shared/StoredRaceRow';
import { Placard } from '@/components/ui/Placard';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useNavigator } from '@/lib/useNavigator';
import { useStoredRaces } from '@/services/races/hooks';
import { useOwnResults } from '../hooks';

/** Uploaded races are left to the server's list, unless that cannot be read. */
function RacesOnDevice({ showsUploaded }: { showsUploaded: boolean }) {
  const { t } = useTranslation();
  const races = useStoredRaces().filter(
    ({ upload: { status } }) => status !== 'pending' && (showsUploaded || status !== 'uploaded'),
  );
  return (
    <>
      <PendingUploads />
      {races.length > 0 && (
        <Section title={t('diagnostics.results.onDevice')}>
          {races.map((race) => (
            <StoredRaceRow key={race.id} race={race} />
          ))}
        </Section>
      )}
    </>
  );
}

export function MyResultsScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const query = useOwnResults();
  if (!query.data) {
    return (
      <Screen>
        <RacesOnDevice showsUploaded={query.isError} />
        <NotLoaded query={query} />
      </Screen>
    );
  }
  return (
    <Screen scrolls={false}>
      <PagedList
        query={query}
        keyOf={(result) => result.id}
        renderRow={(result) => <OwnResultRow result={result} />}
        header={
          <Stack gap="section">
            <RacesOnDevice showsUploaded={false} />
            <Text role="heading" preset="overline" tone="secondary">
              {t('diagnostics.upload.uploaded')}
            </Text>
          </Stack>
        }
        empty={
          <Placard
            icon="stopwatch-outline"
            title={t('diagnostics.results.empty')}
            hint={t('diagnostics.results.emptyHint')}
            action={{
              label: t('race.practice.title'),
              onPress: () => navigator.navigate('Practice'),
            }}
          />
        }
      />
    </Screen>
  );
}
