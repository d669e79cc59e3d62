import { useTranslation } from 'react-i18next';
import { NotLoaded } from '@/components/shared/Loaded';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { dayText } from '@/lib/dates';
import type { Schemas } from '@/types/api';
import { useMemberChange, useRoster } from '../hooks';
import { MemberRow } from './MemberRow';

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

export function Roster({ gym }: { gym: Schemas['Gym'] }) {
  const { t } = useTranslation();
  const roster = useRoster(gym.id);
  if (!roster.data) return <NotLoaded query={roster} />;
  const { members, removed } = roster.data;
  return (
    <>
      <Section title={t('gyms.members', { count: members.length })}>
        {members.map((member) => (
          <MemberRow key={member.memberId} gym={gym} member={member} />
        ))}
      </Section>
      {removed.length > 0 && (
        <Section title={t('gyms.admin.removed')}>
          {removed.map((person) => (
            <RemovedRow key={person.memberId} gymId={gym.id} person={person} />
          ))}
        </Section>
      )}
    </>
  );
}
