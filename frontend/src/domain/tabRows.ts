import type { Line, Round, Tab } from '../api/types';

/** One row of a tab's list of rounds. */
export type TabRow =
  | { kind: 'round'; key: string; round: Round; lines: Line[] }
  | { kind: 'line'; key: string; line: Line; isFirst: boolean; isLast: boolean };

/** Lists the newest round first. A round whose lines were all transferred has no rows. */
export function buildTabRows(tab: Tab): TabRow[] {
  const linesByRoundNumber = new Map(
    tab.rounds.map((round): [number, Line[]] => [round.number, []]),
  );
  for (const line of tab.lines) linesByRoundNumber.get(line.round)?.push(line);
  return [...tab.rounds]
    .reverse()
    .flatMap((round) => buildRoundRows(round, linesByRoundNumber.get(round.number) ?? []));
}

function buildRoundRows(round: Round, lines: Line[]): TabRow[] {
  if (lines.length === 0) return [];
  const lineRows = lines.map((line, lineIndex): TabRow => ({
    kind: 'line',
    key: line.id,
    line,
    isFirst: lineIndex === 0,
    isLast: lineIndex === lines.length - 1,
  }));
  return [{ kind: 'round', key: round.id, round, lines }, ...lineRows];
}
