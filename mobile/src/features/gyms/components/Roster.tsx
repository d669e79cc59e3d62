import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NotLoaded } from '@/components/shared/Loaded';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { LongList } from '@/components/ui/LongList';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { dayText } from '@/lib/dates';
import { space } from '@/lib/theme';
import { refreshReads } from '@/services/queries/queryClient';
import type { Schemas } from '@/types/api';
import { useMemberChange, useRoster } from '../hooks';
import { changesOpenTo, standingText } from '../members';
import { MemberDialog } from './MemberDialog';

type Removed = Schemas['Roster']['removed'][number];

function RemovedRow({ gymId, person }: { gymId: string; person: Removed }) {
  const { t } = useTranslation();
  const changing = useMemberChange(gymId, person);
  return (
    <ListRow
      title={person.name}
      subline={dayText(person.removedAt)}
      trailing={
        <Button
          kind="plain"
          label={t('gyms.member.readmit.action')}
          spokenLabel={t('gyms.member.readmit.named', { name: person.name })}
          isBusy={changing.isPending}
          onPress={() => changing.mutate('readmit')}
        />
      }
    />
  );
}

interface Props {
  gym: Schemas['Gym'];
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function Roster({ gym, children }: Props) {
  const { t } = useTranslation();
  const roster = useRoster(gym.id);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const { members = [], removed = [] } = roster.data ?? {};
  const chosen = members.find(({ memberId }) => memberId === chosenId);
  return (
    <>
      <LongList
        items={members}
        keyOf={({ memberId }) => memberId}
        renderRow={(member) => (
          <ListRow
            title={member.name}
            subline={standingText(member)}
            leading={<Avatar name={member.name} isMe={member.isMe} />}
            onPress={
              changesOpenTo(gym, member).length > 0 ? () => setChosenId(member.memberId) : undefined
            }
          />
        )}
        header={
          <Stack gap="section">
            {children}
            {roster.data && <Section title={t('gyms.members', { count: members.length })} />}
          </Stack>
        }
        empty={<NotLoaded query={roster} />}
        footer={
          removed.length === 0 ? null : (
            <View style={styles.removed}>
              <Section title={t('gyms.admin.removed')}>
                {removed.map((person) => (
                  <RemovedRow key={person.memberId} gymId={gym.id} person={person} />
                ))}
              </Section>
            </View>
          )
        }
        refresh={refreshReads}
      />
      {chosen && <MemberDialog gym={gym} member={chosen} onClose={() => setChosenId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ removed: { paddingTop: space.section } });
