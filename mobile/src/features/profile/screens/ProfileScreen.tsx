import { useTranslation } from 'react-i18next';
import { JudgeLinks } from '@/components/shared/JudgeLinks';
import { Loaded } from '@/components/shared/Loaded';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/lib/labels';
import { useNavigator } from '@/lib/useNavigator';
import { useLadders } from '@/services/queries/ladders';
import { useMe } from '@/services/queries/me';
import type { Schemas } from '@/types/api';
import { AccountActions } from '../components/AccountActions';
import { AliasDraw } from '../components/AliasDraw';
import { ProfileLinks } from '../components/ProfileLinks';
import { PublicNameControl } from '../components/PublicNameControl';
import { usePublicNameSwitch } from '../hooks';

function ProfileBody({ profile, email }: { profile: Schemas['Profile']; email: string }) {
  const { t } = useTranslation();
  const ladders = useLadders().data;
  const publicName = usePublicNameSwitch(profile);
  return (
    <>
      <Stack row gap="gutter">
        <Avatar name={profile.displayName} size={56} isMe />
        <Stack grow gap="tight">
          <Text preset="title">{profile.displayName}</Text>
          <Text tone="secondary">
            {dotted(
              t(`common.ageGroup.${profile.ageGroup}`),
              t(`common.sexCategory.${profile.sexCategory}`),
            )}
          </Text>
        </Stack>
      </Stack>
      {profile.role === 'reviewer' && <JudgeLinks title={t('profile.reviewing')} />}
      <PublicNameControl
        person={{ ...profile, showPublicName: publicName.isOn }}
        ageGroup={profile.ageGroup}
        ladders={ladders}
        isSaving={publicName.isSaving}
        onTurn={publicName.turn}
      >
        <AliasDraw notBefore={profile.nextAliasDrawAt} />
      </PublicNameControl>
      <ProfileLinks />
      <AccountActions email={email} />
    </>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const me = useMe();
  return (
    <Screen
      title={t('common.tabs.Profile')}
      titleAction={
        <Button
          kind="plain"
          label={t('profile.editShort')}
          spokenLabel={t('profile.edit')}
          onPress={() => navigator.navigate('ProfileEdit')}
        />
      }
      refresh={me.refetch}
    >
      <Loaded query={me}>
        {({ profile, email }) => profile && <ProfileBody profile={profile} email={email} />}
      </Loaded>
    </Screen>
  );
}
