import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { pieceOfRecording } from '@erg/core/monitor/recorder';
import { parseRecording } from '@erg/core/monitor/recording';
import { gapsOf, splitsOf } from '@erg/core/race/analysis';
import { MACHINES, type Machine, type RaceEvent } from '@erg/core/race/event';
import { formatEvent, formatMetres, formatPace, formatTime } from '@erg/core/race/format';
import { judgePiece } from '@erg/core/race/judge';
import type { Piece } from '@erg/core/race/piece';
import { failedChecksOf, type Check } from '@erg/core/race/verdict';
import { Command, InvalidArgumentError, Option } from 'commander';

const UNREADABLE = 2;
const UNITS = { seconds: ' s', meters: ' m', percent: '%' };
const BOUNDS = { atMost: 'at most', atLeast: 'at least', exactly: 'exactly' };

type Goal = Omit<RaceEvent, 'machine'>;

function parseGoal(text: string): Goal {
  const [, figure, unit] = /^([1-9]\d{0,5})\s*(m|s|min)$/.exec(text.trim().toLowerCase()) ?? [];
  if (!unit) throw new InvalidArgumentError('Give metres or a time: 2000m, 1800s or 30min.');
  return {
    eventKind: unit === 'm' ? 'distance' : 'time',
    eventValue: Number(figure) * (unit === 'min' ? 60 : 1),
  };
}

async function readPiece(file: string) {
  // npm runs a script in the package's folder, and names the caller's in INIT_CWD.
  const events = parseRecording(await readFile(resolve(process.env.INIT_CWD ?? '', file), 'utf8'));
  if (events.length === 0) throw new Error('line 1: the file holds no recording events');
  return pieceOfRecording(events);
}

function reportOf(piece: Piece, event: RaceEvent) {
  const verdict = judgePiece(piece, event);
  return {
    ...verdict,
    failed: failedChecksOf(verdict),
    serial: piece.serial,
    firmware: piece.firmware,
    gaps: gapsOf(piece),
    splits: splitsOf(piece, event),
  };
}

function checkLine({ id, passed, cause, reading }: Check) {
  const figures =
    reading &&
    `${reading.measured}${UNITS[reading.unit]}, ` +
      `must be ${BOUNDS[reading.bound]} ${reading.limit}${UNITS[reading.unit]}`;
  const detail = [cause, figures].filter(Boolean).join(': ');
  return `  ${passed ? 'pass' : 'FAIL'}  ${id.padEnd(10)}${detail}`.trimEnd();
}

function textOf(report: ReturnType<typeof reportOf>, event: RaceEvent) {
  const section = (title: string, lines: string[]) =>
    lines.length === 0 ? [`${title}: none`] : [`${title}:`, ...lines];
  const gaps = report.gaps.map((gap) => `  ${gap.durationSec} s from ${formatTime(gap.fromSec)}`);
  const splits = report.splits.map(({ endM, endSec, paceSec, watts }) =>
    [
      formatMetres(endM).padStart(10),
      formatTime(endSec).padStart(9),
      (paceSec === null ? 'stopped' : formatPace(paceSec, event.machine)).padStart(14),
      `${Math.round(watts)} W`.padStart(6),
    ].join(' '),
  );
  return [
    `${report.status.toUpperCase()}: ${event.machine} ${formatEvent(event)}`,
    `${formatMetres(report.distanceM)} in ${formatTime(report.elapsedSec)}, ` +
      `${report.avgWatts.toFixed(1)} W, rate ${report.avgRate}`,
    `${report.sampleCount} samples, ${report.droppedPct}% dropped`,
    `Serial: ${report.serial ?? 'none'}, firmware: ${report.firmware ?? 'unknown'}`,
    ...section('Checks', report.checks.map(checkLine)),
    `Flags: ${report.flags.join(', ') || 'none'}`,
    ...section('Gaps', gaps),
    ...section('Splits', splits),
  ].join('\n');
}

export const replayCommand: Command = new Command('replay')
  .description("Judge a monitor recording with the app's own recorder and checks")
  .argument('<file>', 'a recording, as JSON Lines')
  .addOption(
    new Option('--machine <machine>', 'the machine').choices(MACHINES).makeOptionMandatory(),
  )
  .requiredOption('--event <event>', 'such as 2000m, 1800s or 30min', parseGoal)
  .option('--json', 'print one JSON object')
  .action(async (file: string, options: { machine: Machine; event: Goal; json?: true }) => {
    const event = { machine: options.machine, ...options.event };
    const piece = await readPiece(file).catch((failure: Error) =>
      replayCommand.error(`error: ${file}: ${failure.message}`, { exitCode: UNREADABLE }),
    );
    const report = reportOf(piece, event);
    console.log(options.json ? JSON.stringify(report) : textOf(report, event));
  });
