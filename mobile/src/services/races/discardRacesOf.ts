import { runningRace } from '@/store/runningRace';
import { storedRaces } from '@/store/storedRaces';
import { disk } from './disk';
import { accountFolder } from './files';
import { leaveRace } from './runner';

/** For a deleted account, whose races can never be uploaded. */
export async function discardRacesOf(accountId: string) {
  if (runningRace.getState().race?.accountId === accountId) {
    leaveRace();
    runningRace.setState({ race: null });
  }
  storedRaces.setState(({ races }) => ({
    races: races.filter((race) => race.accountId !== accountId),
  }));
  await disk.removeUnder(accountFolder(accountId));
}
