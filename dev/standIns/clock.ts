import { create } from 'zustand';

const KEY = 'feverlight.clockOffset';

export const useClockOffset = create(() => Number(localStorage.getItem(KEY)));

export const movableNow = () => Date.now() + useClockOffset.getState();

export function moveClock(milliseconds: number): void {
  useClockOffset.setState((offset) => offset + milliseconds, true);
  localStorage.setItem(KEY, String(useClockOffset.getState()));
}
