import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { i18n } from '@/lib/i18n';
import { eventTitle } from '@/lib/labels';
import { toast } from '@/lib/toast';
import { useNavigator } from '@/lib/useNavigator';
import { isOver, runningRace } from '@/store/runningRace';
import { useAccountId, useIsDemo } from '@/store/session';
import { challengeListQuery } from '../queries/challenges';
import { refreshReads } from '../queries/queryClient';
import { createPollingPush } from './pollingPush';
import type { PushMessage } from './pushService';

const textOf = ({ kind, challenge }: PushMessage) =>
  i18n.t(`push.${kind}`, {
    name: challenge?.opponentName ?? '',
    event: challenge ? eventTitle(challenge.ladder) : '',
  });

function announce(messages: PushMessage[], navigator: ReturnType<typeof useNavigator>) {
  const latestOn = new Map(messages.map((message) => [message.challenge?.id, message]));
  // A challenge that still awaits an answer leads, because missing it costs a rank.
  const lead =
    [...latestOn.values()].findLast(({ kind }) => kind === 'challengeReceived') ?? messages.at(-1);
  if (!lead) return;
  const count = messages.length - 1;
  const text = count > 0 ? i18n.t('push.andMore', { lead: textOf(lead), count }) : textOf(lead);
  toast.news(text, () => {
    if (lead.challenge) navigator.navigate('ChallengeDetail', { challengeId: lead.challenge.id });
    else if (lead.kind !== 'test') navigator.navigate('WeighIn');
  });
}

/** Toasts the server's notifications, and brings what is on screen up to date with them. */
export function usePush() {
  const navigator = useNavigator();
  const accountId = useAccountId();
  const sendsTests = useIsDemo();
  const isRacing = useStore(runningRace, ({ race }) => race !== null && !isOver(race.state));
  const push = useMemo(() => createPollingPush({ sendsTests }), [sendsTests]);

  useEffect(() => (accountId ? push.register(accountId) : undefined), [push, accountId]);
  useEffect(() => {
    if (isRacing) return;
    return push.onMessage((messages) => {
      announce(messages, navigator);
      void refreshReads();
    });
  }, [push, isRacing, navigator]);

  // Watching these keeps every open challenge on the phone, where it can be raced offline.
  useInfiniteQuery(challengeListQuery('incoming'));
  useInfiniteQuery(challengeListQuery('outgoing'));
}
