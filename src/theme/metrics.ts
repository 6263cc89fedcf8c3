import { StyleSheet, useWindowDimensions } from 'react-native';

export const TOUCH_TARGET = 44;
export const GUTTER = 16;
export const RADIUS = 10;
export const HAIRLINE = StyleSheet.hairlineWidth;
export const MOTION_MS = 200;
export const DOUBLE_TAP_MS = 500;
export const MONO_FONT = 'RobotoMono';

/** `split`: the project list sits beside the workspace. `low`: a phone on its side. */
export type WindowShape = 'narrow' | 'split' | 'low';

export function useWindowShape(): WindowShape {
  const { width, height } = useWindowDimensions();
  if (height < 500 && width > height) return 'low';
  return width >= 768 ? 'split' : 'narrow';
}
