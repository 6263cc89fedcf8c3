import { SymbolView, type AndroidSymbol, type SFSymbol } from 'expo-symbols';
import { memo, type ReactNode } from 'react';
import { PixelRatio, Platform, View } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/themed';

const SYMBOLS = {
  add: ['plus', 'add'],
  back: ['chevron.left', 'arrow_back_ios_new'],
  forward: ['chevron.right', 'arrow_forward_ios'],
  close: ['xmark', 'close'],
  more: ['ellipsis', 'more_horiz'],
  share: ['square.and.arrow.up', 'ios_share'],
  open: ['arrow.up.right', 'arrow_outward'],
  duplicate: ['plus.square.on.square', 'library_add'],
  rename: ['pencil', 'edit'],
  setup: ['slider.horizontal.3', 'tune'],
  delete: ['trash', 'delete'],
  undo: ['arrow.uturn.backward', 'undo'],
  info: ['info.circle', 'info'],
  check: ['checkmark', 'check'],
  checked: ['checkmark.square', 'check_box'],
  unchecked: ['square', 'check_box_outline_blank'],
  table: ['tablecells', 'table'],
  braces: ['curlybraces', 'data_object'],

  map: ['chart.xyaxis.line', 'show_chart'],
  events: ['list.bullet', 'format_list_bulleted'],
  audit: ['checklist', 'checklist'],
  zoomIn: ['plus.magnifyingglass', 'zoom_in'],
  zoomOut: ['minus.magnifyingglass', 'zoom_out'],
  fit: ['arrow.left.and.right.square', 'fit_screen'],
  earlier: ['chevron.left.2', 'keyboard_double_arrow_left'],
  later: ['chevron.right.2', 'keyboard_double_arrow_right'],

  tempo: ['metronome', 'speed'],
  meter: ['music.note', 'music_note'],
  marker: ['flag', 'flag'],
  transition: ['arrow.left.arrow.right', 'sync_alt'],
  hit: ['bolt', 'bolt'],
  dialogue: ['bubble.left', 'chat_bubble'],
  editorial: ['scissors', 'content_cut'],
  other: ['bookmark', 'bookmark'],

  pass: ['checkmark.circle', 'check_circle'],
  warning: ['exclamationmark.triangle', 'warning'],
  fail: ['exclamationmark.octagon', 'report'],
} satisfies Record<string, [SFSymbol, AndroidSymbol]>;

export type IconName = keyof typeof SYMBOLS;

interface IconProps {
  readonly name: IconName;
  readonly color?: ColorName;
  readonly size?: number;
}

/** Always decoration: the control or the text beside it carries the name. */
export const Icon = memo(function Icon({
  name,
  color = 'accent',
  size = 22,
}: IconProps): ReactNode {
  const [ios, material] = SYMBOLS[name];
  const box = { width: size, height: size };
  // Android draws a symbol as text, which large type would push out of its box.
  const glyphSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={glyphSize}
        tintColor={usePalette()[color]}
        style={box}
      />
    </View>
  );
});
