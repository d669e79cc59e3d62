import { acceptDeadline } from '@erg/core/ladder/deadlines';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { momentText } from '@/lib/dates';

interface Props {
  ownRank: number;
  targetRank: number;
  now: number;
}

export function ChallengeTerms({ ownRank, targetRank, now }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('ladders.create.stakes')}>
        <ListRow
          leading={<Icon name="trending-up" tone="accent" />}
          title={t('ladders.create.win', { rank: targetRank })}
          subline={t('ladders.create.winHint')}
        />
        <ListRow
          leading={<Icon name="remove" />}
          title={t('ladders.create.lose', { rank: ownRank })}
          subline={t('ladders.create.loseHint')}
        />
      </Section>
      <Section title={t('ladders.create.deadlines')}>
        <ListRow
          leading={<Icon name="hourglass-outline" />}
          title={t('ladders.create.answer')}
          subline={t('ladders.create.answerBy', {
            time: momentText(acceptDeadline(new Date(now))),
          })}
        />
        <ListRow
          leading={<Icon name="stopwatch-outline" />}
          title={t('ladders.create.race')}
          subline={t('ladders.create.raceHint')}
        />
      </Section>
    </>
  );
}
