import { buildRewardRules } from '@test/buildRewardRules';
import { buildSessionDraft, buildTrainingLog, listDates } from '@test/buildSession';
import { calculateSessionOutcome } from '../calculateSessionOutcome';
import { getSavedOutcome } from '../getSavedOutcome';
import { addSessionToLog, rateSessionInLog, removeSessionFromLog } from '../logUpdates';
import type { TrainingLog } from '../trainingLog';

const rules = buildRewardRules('show-up', 'threes-the-charm');
const TWO_DAY_LOG = buildTrainingLog(listDates('2027-01-11', 2), { rules });
const THREE_DAY_LOG = buildTrainingLog(listDates('2027-01-11', 3), { rules });
const FOUR_DAY_LOG = buildTrainingLog(listDates('2027-01-11', 4), { rules });
const THIRD_OUTCOME = calculateSessionOutcome({
  draft: buildSessionDraft({ id: 'new', localDate: '2027-01-13' }),
  log: TWO_DAY_LOG,
  rules,
});

function listRecords({ sessions, challenges, badges }: TrainingLog) {
  return [...sessions, ...challenges, ...badges];
}

/** Returns the records of `log` that are not the same object in `previousLog`. */
function listChangedRecords(log: TrainingLog, previousLog: TrainingLog) {
  return listRecords(log).filter((record) => !listRecords(previousLog).includes(record));
}

describe('addSessionToLog', () => {
  it('adds the rated session and its rewards, and changes no other record', () => {
    const log = addSessionToLog(TWO_DAY_LOG, THIRD_OUTCOME, { effort: 4, note: 'Tough' });

    expect(listChangedRecords(log, TWO_DAY_LOG)).toEqual([
      { ...THIRD_OUTCOME.session, effort: 4, note: 'Tough' },
      ...THIRD_OUTCOME.completedChallenges,
      ...THIRD_OUTCOME.unlockedBadges,
    ]);
  });

  it('changes nothing when the same outcome is added again', () => {
    const log = addSessionToLog(TWO_DAY_LOG, THIRD_OUTCOME, { effort: 4 });

    expect(addSessionToLog(log, THIRD_OUTCOME, { effort: 4 })).toBe(log);
  });
});

describe('rateSessionInLog', () => {
  it('changes only the rating of the given session', () => {
    const log = rateSessionInLog(THREE_DAY_LOG, 'session-2', { effort: 5, note: 'Hot day' });

    expect(listChangedRecords(log, THREE_DAY_LOG)).toEqual([
      { ...THREE_DAY_LOG.sessions[1], effort: 5, note: 'Hot day' },
    ]);
  });

  it('removes the note when the new rating has none', () => {
    const log = buildTrainingLog([{ effort: 2, note: 'Tired' }]);

    expect(rateSessionInLog(log, 'session-1', { effort: 2 }).sessions[0].note).toBeUndefined();
  });

  it('returns the same log for an unknown ID', () => {
    expect(rateSessionInLog(TWO_DAY_LOG, 'unknown', { effort: 1 })).toBe(TWO_DAY_LOG);
  });
});

describe('removeSessionFromLog', () => {
  it('keeps the other sessions with their points', () => {
    const log = removeSessionFromLog(THREE_DAY_LOG, 'session-1', rules);

    expect(log.sessions).toEqual(THREE_DAY_LOG.sessions.slice(1));
  });

  it('keeps the badges', () => {
    expect(removeSessionFromLog(THREE_DAY_LOG, 'session-3', rules).badges).toBe(
      THREE_DAY_LOG.badges,
    );
  });

  it('removes the challenges that are no longer met', () => {
    const log = removeSessionFromLog(THREE_DAY_LOG, 'session-1', rules);

    expect(log.challenges.map(({ id }) => id)).toEqual(['2027-01-12', '2027-01-13']);
  });

  it('changes no record when a challenge is still met and keeps its session', () => {
    const log = removeSessionFromLog(FOUR_DAY_LOG, 'session-1', rules);

    expect(listChangedRecords(log, FOUR_DAY_LOG)).toEqual([]);
  });

  it('moves a challenge that is still met to the session that now completes it', () => {
    const log = removeSessionFromLog(FOUR_DAY_LOG, 'session-3', rules);

    expect(listChangedRecords(log, FOUR_DAY_LOG)).toMatchObject([
      { id: '2027-W02', sessionId: 'session-4', completedAt: FOUR_DAY_LOG.sessions[3].endedAt },
    ]);
  });

  it('checks a challenge against its stored template after the pool changes', () => {
    const changedRules = {
      ...rules,
      challengeTemplates: [
        ...buildRewardRules('show-up', 'sport-swap').challengeTemplates,
        ...rules.challengeTemplates,
      ],
    };

    const log = removeSessionFromLog(FOUR_DAY_LOG, 'session-1', changedRules);

    expect(log.challenges.map(({ id }) => id)).toContain('2027-W02');
  });

  it('returns the same log for an unknown ID', () => {
    expect(removeSessionFromLog(TWO_DAY_LOG, 'unknown', rules)).toBe(TWO_DAY_LOG);
  });
});

describe('getSavedOutcome', () => {
  it('returns the outcome that was saved, whatever the order of the challenges', () => {
    const log = addSessionToLog(TWO_DAY_LOG, THIRD_OUTCOME, { effort: 4 });

    expect(getSavedOutcome({ ...log, challenges: [...log.challenges].reverse() }, 'new')).toEqual({
      ...THIRD_OUTCOME,
      session: { ...THIRD_OUTCOME.session, effort: 4 },
    });
  });

  it('returns undefined for an unknown ID', () => {
    expect(getSavedOutcome(TWO_DAY_LOG, 'unknown')).toBeUndefined();
  });
});
