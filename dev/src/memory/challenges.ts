import type {Challenge, CodeAnswer} from '@douz/domain/contracts/auth';
import {Refusal} from '@douz/domain/failures/refusal';
import {channelOf, CODE_LIFETIME, CODE_TRIES} from '@douz/domain/rules/sign-in';
import {drawOneTimeCode} from '@douz/domain/text/codes';
import type {ChallengeRow, Purpose} from './records';
import {newId, randomInt, type World} from './world';

export function sendCode(
  {records, now}: World,
  contact: string,
  purpose: Purpose,
): Challenge {
  const id = newId();
  const code = drawOneTimeCode(randomInt);
  const expiresAt = now + CODE_LIFETIME;
  records.challenges.push({
    id,
    contact,
    purpose,
    code,
    expiresAt,
    triesLeft: CODE_TRIES,
  });
  if (purpose.kind !== 'none') {
    records.inbox.push({
      channel: channelOf(contact),
      to: contact,
      text: `Your Douz code is ${code}.`,
    });
  }
  return {challengeId: id};
}

export function resendCode(world: World, {challengeId}: Challenge): Challenge {
  const earlier = world.records.challenges.find(({id}) => id === challengeId);
  if (!earlier) {
    throw new Refusal('wrong_code');
  }
  earlier.triesLeft = 0;
  return sendCode(world, earlier.contact, earlier.purpose);
}

export const wrongCode = () => new Refusal('wrong_code', {field: 'code'});

export function redeemCode(
  {records, now}: World,
  answer: CodeAnswer,
): ChallengeRow {
  const challenge = records.challenges.find(
    ({id}) => id === answer.challengeId,
  );
  if (!challenge || challenge.triesLeft === 0 || now >= challenge.expiresAt) {
    throw wrongCode();
  }
  challenge.triesLeft -= 1;
  if (challenge.code !== answer.code) {
    throw wrongCode();
  }
  records.challenges = records.challenges.filter(other => other !== challenge);
  return challenge;
}
