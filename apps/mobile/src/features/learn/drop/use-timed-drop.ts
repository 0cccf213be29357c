import {
  dropMoveFault,
  type DropOutcome,
  replayDrop,
} from '@recycling/core/games/drop';
import type { Drop, Move } from '@recycling/core/games/schemas';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

const COUNT_FROM = 3;
const COUNT_STEP_MS = 700;

export type TimedDropGame = {
  outcome: DropOutcome;
  moves: Move[];
  /** Game time at the latest event. React renders at events only; the field animates in between. */
  nowMs: number;
  /** Null while paused, and 0 once the items are falling. */
  countdown: number | null;
  isRunning: boolean;
  readClock: () => number;
  sort: (index: number, choice: number) => void;
  pause: () => void;
  resume: () => void;
};

export function useTimedDrop(drop: Drop): TimedDropGame {
  const [countdown, setCountdown] = useState<number | null>(COUNT_FROM);
  const [{ moves, nowMs }, setMoment] = useState({
    moves: [] as Move[],
    nowMs: -1,
  });
  const clock = useRef({ bankedMs: 0, runningSince: null as number | null });
  const played = useRef<Move[]>([]);
  const outcome = replayDrop(drop, moves, nowMs);
  const isFocused = useIsFocused();
  if (!isFocused && countdown !== null) setCountdown(null);
  const isRunning = countdown === 0 && !outcome.isOver;

  const readClock = useCallback(() => {
    const { bankedMs, runningSince } = clock.current;
    return Math.round(
      bankedMs + (runningSince === null ? 0 : performance.now() - runningSince)
    );
  }, []);
  const pause = useCallback(() => setCountdown(null), []);

  useEffect(() => {
    const listener = AppState.addEventListener(
      'change',
      (state) => state !== 'active' && pause()
    );
    return () => listener.remove();
  }, [pause]);

  useEffect(() => {
    if (!countdown) return;
    const timer = setTimeout(() => setCountdown(countdown - 1), COUNT_STEP_MS);
    return () => clearTimeout(timer);
  }, [countdown]);

  useEffect(() => {
    if (!isRunning) return;
    clock.current = { ...clock.current, runningSince: performance.now() };
    return () => {
      clock.current = { bankedMs: readClock(), runningSince: null };
    };
  }, [isRunning, readClock]);

  useEffect(() => {
    if (!isRunning) return;
    const nextMs = Math.min(
      ...drop.items
        .flatMap(({ appearsMs, lostMs }) => [appearsMs, lostMs])
        .filter((ms) => ms > nowMs)
    );
    const timer = setTimeout(
      () =>
        setMoment({
          moves: played.current,
          nowMs: Math.max(nextMs, readClock()),
        }),
      nextMs - readClock()
    );
    return () => clearTimeout(timer);
  }, [drop, isRunning, nowMs, readClock]);

  const sort = useCallback(
    (index: number, choice: number) => {
      const move = { index, choice, atMs: readClock() };
      if (
        clock.current.runningSince === null ||
        dropMoveFault(drop, played.current, move)
      )
        return;
      played.current = [...played.current, move];
      setMoment({ moves: played.current, nowMs: move.atMs });
    },
    [drop, readClock]
  );

  return {
    outcome,
    moves,
    nowMs,
    countdown,
    isRunning,
    readClock,
    sort,
    pause,
    resume: () => setCountdown(COUNT_FROM),
  };
}
