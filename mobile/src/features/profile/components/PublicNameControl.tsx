import type { AgeGroup } from '@erg/core/ladder/ageGroup';
import { shownName, type NamedPerson, type NameSetting } from '@erg/core/people/shownName';
import { formatScore } from '@erg/core/race/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RankLine } from '@/components/shared/RankLine';
import { Glyph } from '@/components/ui/Glyph';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { space } from '@/lib/theme';
import type { Schemas } from '@/types/api';

const PLACES = ['open', 'ptw', 'gym'] as const;
type Place = (typeof PLACES)[number];

const placeOf = (ladder: Schemas['Ladder']): Place => (ladder.isPrivate ? 'gym' : ladder.type);

const settingOf = (place: Place): NameSetting =>
  place === 'gym' ? { place, personIsMember: true } : { place: 'public', ladderType: place };

interface Props {
  person: NamedPerson;
  ageGroup: AgeGroup | null;
  /** Gives each preview the athlete's real rank and score, where they have one. */
  ladders?: Schemas['Ladder'][];
  isSaving?: boolean;
  onTurn: (isOn: boolean) => void;
  /** A last row, under the previews. */
  children?: ReactNode;
}

/** The switch, beside the athlete's own row as each audience sees it. */
export function PublicNameControl(props: Props) {
  const { person, ageGroup, ladders = [] } = props;
  const { t } = useTranslation();
  return (
    <Section
      layout="group"
      title={t('profile.publicName.heading')}
      footer={t('profile.preview.footer')}
    >
      <SwitchRow
        leading={<Glyph name={person.showPublicName ? 'eye' : 'eye-off'} />}
        title={t('profile.publicName.switch')}
        subline={t(person.showPublicName ? 'profile.publicName.on' : 'profile.publicName.off')}
        value={person.showPublicName}
        disabled={props.isSaving}
        onChange={props.onTurn}
      />
      {PLACES.map((place) => {
        const ladder = ladders.find((each) => each.myEntry && placeOf(each) === place);
        const score = ladder?.myEntry?.bestScore;
        return (
          <View
            key={place}
            role="group"
            aria-label={t(`profile.preview.${place}`)}
            style={styles.preview}
          >
            <Text preset="note" tone="secondary">
              {t(`profile.preview.${place}`)}
            </Text>
            <View style={styles.line}>
              <RankLine
                rank={ladder?.myEntry?.rank ?? null}
                name={shownName(person, settingOf(place))}
                ageGroup={ageGroup}
                score={ladder && score ? formatScore(score, ladder.scoreUnit) : null}
              />
            </View>
          </View>
        );
      })}
      {props.children}
    </Section>
  );
}

const styles = StyleSheet.create({
  preview: { paddingTop: 10 },
  line: { marginHorizontal: -space.small },
});
