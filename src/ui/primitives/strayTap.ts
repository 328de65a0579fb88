import type { NativeTouchEvent } from 'react-native';

const DOUBLE_TAP = { milliseconds: 600, points: 24 };

let last = { control: '', at: -Infinity, pageX: 0, pageY: 0 };

/** Notes a tap, and says whether it is the second half of a double tap whose first half hit something else. */
export function isStrayTap(
  control: string,
  { pageX = NaN, pageY = NaN }: Partial<NativeTouchEvent> = {},
): boolean {
  const first = last;
  last = { control, at: performance.now(), pageX, pageY };
  const distance = Math.hypot(pageX - first.pageX, pageY - first.pageY);
  return (
    control !== first.control && last.at - first.at < DOUBLE_TAP.milliseconds && distance < DOUBLE_TAP.points
  );
}
