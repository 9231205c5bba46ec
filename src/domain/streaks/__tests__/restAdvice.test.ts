import { buildTrainingLog, listDates, type LogEntry } from '@test/buildSession';
import { getRestAdvice, getRestMarks } from '../restAdvice';

const THREE_DAYS = listDates('2027-01-11', 3);
const TWO_MAX_EFFORTS: LogEntry[] = [
  { localDate: '2027-01-04', effort: 5 },
  { localDate: '2027-01-13', effort: 5 },
];

function getAdvice(entries: LogEntry[], today: string) {
  return getRestAdvice(buildTrainingLog(entries).sessions, today);
}

describe('getRestAdvice', () => {
  it.each([
    ['2027-01-12', undefined],
    ['2027-01-13', 'consecutiveDays'],
    ['2027-01-14', 'consecutiveDays'],
    ['2027-01-15', undefined],
  ])('with training from January 11 to 13, on %s returns %s', (today, expected) => {
    expect(getAdvice(THREE_DAYS, today)).toBe(expected);
  });

  it.each([
    ['2027-01-12', undefined],
    ['2027-01-13', 'maxEffort'],
    ['2027-01-14', 'maxEffort'],
    ['2027-01-15', undefined],
  ])('with a second rating of 5 on January 13, on %s returns %s', (today, expected) => {
    expect(getAdvice(TWO_MAX_EFFORTS, today)).toBe(expected);
  });

  it('gives none when a lower rating separates two ratings of 5', () => {
    const entries: LogEntry[] = [...TWO_MAX_EFFORTS, { localDate: '2027-01-06', effort: 4 }];

    expect(getAdvice(entries, '2027-01-13')).toBeUndefined();
  });

  it('does not count a session under half as a training day', () => {
    const entries = ['2027-01-11', '2027-01-12', { localDate: '2027-01-13', completedItems: 5 }];

    expect(getAdvice(entries, '2027-01-13')).toBeUndefined();
  });

  it('counts the rating of a session under half', () => {
    const entries = listDates('2027-01-12', 2).map((localDate) => ({
      localDate,
      effort: 5 as const,
      completedItems: 2,
    }));

    expect(getAdvice(entries, '2027-01-13')).toBe('maxEffort');
  });

  it('names the effort when both reasons apply', () => {
    const entries = THREE_DAYS.map((localDate) => ({ localDate, effort: 5 as const }));

    expect(getAdvice(entries, '2027-01-13')).toBe('maxEffort');
  });
});

describe('getRestMarks', () => {
  it('marks the third and later days of a run', () => {
    const { sessions } = buildTrainingLog([...listDates('2027-01-11', 4), '2027-01-16']);

    expect([...getRestMarks(sessions)]).toEqual([
      ['session-3', 'consecutiveDays'],
      ['session-4', 'consecutiveDays'],
    ]);
  });

  it('marks the later of two consecutive ratings of 5, whatever the stored order', () => {
    const { sessions } = buildTrainingLog(TWO_MAX_EFFORTS);

    expect([...getRestMarks([...sessions].reverse())]).toEqual([['session-2', 'maxEffort']]);
  });
});
