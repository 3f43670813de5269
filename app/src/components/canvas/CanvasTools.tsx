import { layouts } from '@pleat/core/canvas/layouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Board } from '../../hooks/useBoard.ts';
import { gutter } from '../../styles/metrics.ts';
import Button from '../common/Button.tsx';
import IconButton from '../common/IconButton.tsx';
import Strip from '../common/Strip.tsx';

type Props = { board: Board };

const layoutIcons = {
  flatLay: 'view-dashboard-outline',
  column: 'view-agenda-outline',
  grid: 'view-grid-outline',
} as const;

const step = { move: 0.03, grow: 1.1, turn: 15 };

const nudges = [
  { name: 'left', icon: 'arrow-left', by: { dx: -step.move } },
  { name: 'up', icon: 'arrow-up', by: { dy: -step.move } },
  { name: 'down', icon: 'arrow-down', by: { dy: step.move } },
  { name: 'right', icon: 'arrow-right', by: { dx: step.move } },
  { name: 'smaller', icon: 'magnify-minus-outline', by: { grow: 1 / step.grow } },
  { name: 'larger', icon: 'magnify-plus-outline', by: { grow: step.grow } },
  { name: 'turnLeft', icon: 'rotate-left', by: { turn: -step.turn } },
  { name: 'turnRight', icon: 'rotate-right', by: { turn: step.turn } },
] as const;

/** Buttons that do to the selected piece what fingers do; with none selected, the layouts. */
const CanvasTools = ({ board }: Props): ReactElement => {
  const { t } = useTranslation('canvas');
  const { selectedId } = board;

  return selectedId ? (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={t('tool.title')}
      style={styles.bar}
      contentContainerStyle={styles.nudges}
    >
      {nudges.map(({ name, icon, by }) => (
        <IconButton key={name} icon={icon} label={t(`tool.${name}`)} onPress={() => board.adjust(selectedId, by)} />
      ))}
    </ScrollView>
  ) : (
    <Strip bleed role="toolbar" label={t('layout.title')}>
      {layouts.map((layout) => (
        <Button
          key={layout}
          kind="secondary"
          icon={layoutIcons[layout]}
          label={t(`layout.${layout}`)}
          disabled={board.items.length === 0}
          onPress={() => board.layOut(layout)}
        />
      ))}
    </Strip>
  );
};

// Eight buttons fit a narrow phone only without the gutters.
const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter },
  nudges: { flexGrow: 1, justifyContent: 'space-evenly' },
});

export default CanvasTools;
