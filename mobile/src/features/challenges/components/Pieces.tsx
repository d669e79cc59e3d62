import { otherSide } from '@erg/core/ladder/states';
import { useTranslation } from 'react-i18next';
import { CheckList } from '@/components/shared/CheckList';
import { OwnResultRow } from '@/components/shared/OwnResultRow';
import { PieceFigures } from '@/components/shared/PieceFigures';
import { Section } from '@/components/ui/Section';
import type { Schemas } from '@/types/api';

export function Pieces({ challenge }: { challenge: Schemas['Challenge'] }) {
  const { t } = useTranslation();
  const { ladder, mySide, myResults } = challenge;
  const mine = challenge[mySide].result;
  const theirs = challenge[otherSide(mySide)].result;
  return (
    <>
      {mine?.figures && (
        <Section title={t('challenges.myPiece')} layout="free">
          <PieceFigures figures={mine.figures} machine={ladder.machine} />
        </Section>
      )}
      {theirs && (
        <Section title={t('challenges.theirPiece')} layout="free">
          {theirs.figures && <PieceFigures figures={theirs.figures} machine={ladder.machine} />}
          <CheckList checks={theirs.checks} />
        </Section>
      )}
      {myResults.length > 0 && (
        <Section title={t('challenges.attempts')}>
          {myResults.map((result) => (
            <OwnResultRow key={result.id} result={result} />
          ))}
        </Section>
      )}
    </>
  );
}
