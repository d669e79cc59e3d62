import { drawScalePhoto } from '../../src/demo/scalePhoto';
import { createGym, joinGym, readRoster, setMemberRole } from '../../src/features/gyms/endpoints';
import { issueDayCode, submitWeighIn } from '../../src/features/weighIns/endpoints';
import { byId, type Competitor } from './competitors';

/** A gym of `owner`. Its members need names that differ, since the roster has no user ids. */
export async function gymOf(owner: Competitor, members: Competitor[] = []) {
  const { id, inviteCode } = await owner.call(createGym, { body: { name: 'Boathouse' } });
  const withCode = { body: { code: inviteCode ?? '' } };
  for (const who of members) await who.call(joinGym, withCode);

  async function addressOf(who: Competitor) {
    const roster = await owner.call(readRoster, byId({ id }));
    const found = [...roster.members, ...roster.removed].find(
      ({ name }) => name === who.profile.displayName,
    );
    if (!found) throw new Error(`${who.profile.displayName} is not on the roster.`);
    return { params: { id, memberId: found.memberId } };
  }
  const setRole = async (who: Competitor, role: 'admin' | 'member') =>
    owner.call(setMemberRole, { ...(await addressOf(who)), body: { role } });
  return { id, withCode, addressOf, setRole };
}

/** A weigh-in that is ready to send, with the athlete's current code. */
export async function weighInOf(who: Competitor, weightKg = 78.4, gymId: string | null = null) {
  const { code } = await who.call(issueDayCode);
  return { gymId, weightKg, dayCode: code, photoBase64: await drawScalePhoto(weightKg, code) };
}

export const sendWeighIn = async (...details: Parameters<typeof weighInOf>) =>
  details[0].call(submitWeighIn, { body: await weighInOf(...details) });
