import { findAllSafeTime } from '@bunkbell/core/emergency/board';
import type { Emergency } from '@bunkbell/core/emergency/emergency';
import type { TimelineEntry } from '@bunkbell/core/emergency/report';
import { sortBy } from 'es-toolkit';
import { getEmergencyName } from './describe-emergency';
import { loadBoard } from './read-board';

type LoadedBoard = Awaited<ReturnType<typeof loadBoard>>;
type GetName = (userOrChildId: string) => string;

const END_PHRASES: Record<NonNullable<Emergency['endReason']>, string> = {
  allClear: 'gave the all-clear',
  switchedType: 'ended it to switch type',
  countedAgain: 'ended it to count again',
  realEmergency: 'ended the drill by starting a real emergency',
  stoodDown: 'stood it down',
};

function listStartEntries({ summary, emergencies }: LoadedBoard, getName: GetName): TimelineEntry[] {
  return emergencies.flatMap((start): TimelineEntry[] => {
    const isOwnStart = start.id === summary.id;
    if (!isOwnStart && start.joinedToId !== summary.id) return [];
    const startPhrase = isOwnStart
      ? `started the ${getEmergencyName(start)}`
      : 'began a roll call that joined this one';
    const text = `${getName(start.startedBy)} ${start.isAlarm ? 'raised the alarm' : startPhrase}`;
    return [{ at: start.startedAt, kind: isOwnStart ? 'start' : 'join', text }];
  });
}

function listSafeEntries({ summary, board }: LoadedBoard, getName: GetName): TimelineEntry[] {
  const firstMarks = sortBy(
    [...board.safeMarksByChildId.values()].flatMap((marks) => marks.slice(0, 1)),
    ['at'],
  );
  const entries = firstMarks.flatMap(({ at, byUserId, childId }, index): TimelineEntry[] => {
    if (summary.endedAt && at > summary.endedAt) {
      return [{ at, kind: 'safe', text: `${getName(byUserId)} marked ${getName(childId)} safe` }];
    }
    return index === 0 ? [{ at, kind: 'safe', text: `${getName(byUserId)} marked the first child safe` }] : [];
  });
  const allSafeAt = findAllSafeTime(board);
  return allSafeAt ? [...entries, { at: allSafeAt, kind: 'safe', text: 'Every child was safe' }] : entries;
}

function listWithdrawalEntries({ marks, withdrawals }: LoadedBoard, getName: GetName): TimelineEntry[] {
  const markIds = new Set(marks.map(({ id }) => id));
  return withdrawals
    .filter((withdrawal) => withdrawal.markIds.some((markId) => markIds.has(markId)))
    .map(({ at, byUserId, childId, isLate }) => {
      const text = `${getName(byUserId)} took back a safe mark for ${getName(childId)}`;
      return { at, kind: 'withdrawal', text: isLate ? `${text}, which arrived after the end` : text };
    });
}

function listEndEntries({ summary }: LoadedBoard, getName: GetName): TimelineEntry[] {
  const { endedAt, endedBy, endReason, overrideReason } = summary;
  if (!endedAt || !endedBy || !endReason) return [];
  const phrase = overrideReason ? `ended it with an override: “${overrideReason}”` : END_PHRASES[endReason];
  return [{ at: endedAt, kind: 'end', text: `${getName(endedBy)} ${phrase}` }];
}

export function buildTimeline(loadedBoard: LoadedBoard, getName: GetName): TimelineEntry[] {
  const listFunctions = [listStartEntries, listSafeEntries, listWithdrawalEntries, listEndEntries];
  return sortBy(
    listFunctions.flatMap((listEntries) => listEntries(loadedBoard, getName)),
    ['at'],
  );
}
