import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import type { DrawingStyle } from '@/components/board-canvas';
import { useTranslation } from '@/lib/i18n';
import { boardColors } from '@/lib/theme';

import { useIsHost } from '../presence';
import { clearBoard } from './board-commands';
import { BoardIcon } from './board-icon';
import { selectDocument, useBoardStore, useToolStore, type Shape, type Tool } from './board-store';

const TOOLS: Tool[] = ['pen', 'eraser', 'shape', 'text'];
const SHAPES: Shape[] = ['line', 'arrow', 'rectangle', 'ellipse'];
const COLORS: DrawingStyle['color'][] = ['black', 'blue', 'red', 'green', 'purple', 'orange'];
const SIZES = [
  { size: 1, name: 'small', dotClass: 'h-1.5 w-1.5' },
  { size: 2, name: 'medium', dotClass: 'h-3 w-3' },
  { size: 3, name: 'large', dotClass: 'h-5 w-5' },
] as const;

export type BoardMenuName = 'shape' | 'style';

interface ToolbarButtonProps {
  label: string;
  /** Makes the button one choice of a set. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

function ToolbarButton(props: ToolbarButtonProps): ReactElement {
  const { label, isSelected, isDisabled, onPress, children } = props;
  const fillClass = isSelected ? 'bg-primary' : 'bg-transparent';
  const opacityClass = isDisabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${fillClass} ${opacityClass}`}
    >
      {children}
    </Pressable>
  );
}

function ColorSwatch({ color }: Pick<DrawingStyle, 'color'>): ReactElement {
  return (
    <View
      className="h-6 w-6 rounded-full border-2 border-white"
      style={{ backgroundColor: boardColors[color] }}
    />
  );
}

interface BoardToolbarProps {
  isVertical: boolean;
  menu: BoardMenuName | undefined;
  onMenuChange: (menu: BoardMenuName | undefined) => void;
}

export function BoardToolbar({ isVertical, menu, onMenuChange }: BoardToolbarProps): ReactElement {
  const t = useTranslation();
  const isHost = useIsHost();
  const settings = useToolStore();
  const isEmpty = useBoardStore((state) => selectDocument(state).strokes.length === 0);

  function selectTool(tool: Tool): void {
    useToolStore.setState({ tool });
    onMenuChange(tool === 'shape' && menu !== 'shape' ? 'shape' : undefined);
  }

  const buttons = (
    <>
      {TOOLS.map((tool) => (
        <ToolbarButton
          key={tool}
          label={t(`board.tools.${tool}`)}
          isSelected={tool === settings.tool}
          onPress={() => selectTool(tool)}
        >
          <BoardIcon name={tool === 'shape' && tool === settings.tool ? settings.shape : tool} />
        </ToolbarButton>
      ))}
      <ToolbarButton
        label={t('board.style')}
        onPress={() => onMenuChange(menu === 'style' ? undefined : 'style')}
      >
        <ColorSwatch color={settings.color} />
      </ToolbarButton>
      {isHost && (
        <ToolbarButton
          label={t('board.clear')}
          isDisabled={isEmpty}
          onPress={() => void clearBoard()}
        >
          <BoardIcon name="clear" />
        </ToolbarButton>
      )}
    </>
  );

  if (!isVertical) {
    return (
      <View className="mb-2 mt-1 flex-row gap-1 self-center rounded-full bg-sheet p-1">
        {buttons}
      </View>
    );
  }
  // A notice above the stage can leave less height than the buttons need.
  return (
    <View className="overflow-hidden rounded-card bg-sheet">
      <ScrollView contentContainerClassName="grow justify-evenly p-1">{buttons}</ScrollView>
    </View>
  );
}

interface BoardMenuProps {
  menu: BoardMenuName;
  onClose: () => void;
}

/** The choices of shape, or of colour and size. It covers the canvas, so a tap outside closes it. */
export function BoardMenu({ menu, onClose }: BoardMenuProps): ReactElement {
  const t = useTranslation();
  const settings = useToolStore();

  function selectShape(shape: Shape): void {
    useToolStore.setState({ shape });
    onClose();
  }

  function selectColor(color: DrawingStyle['color']): void {
    useToolStore.setState(({ tool }) => ({ color, tool: tool === 'eraser' ? 'pen' : tool }));
    onClose();
  }

  return (
    <View className="absolute inset-0 items-center justify-end pb-1">
      <Pressable
        role="button"
        aria-label={t('board.closeMenu')}
        className="absolute inset-0"
        onPress={onClose}
      />
      <View className="items-center rounded-sheet bg-popover p-1">
        {menu === 'shape' ? (
          <View className="flex-row gap-1">
            {SHAPES.map((shape) => (
              <ToolbarButton
                key={shape}
                label={t(`board.shapes.${shape}`)}
                isSelected={shape === settings.shape}
                onPress={() => selectShape(shape)}
              >
                <BoardIcon name={shape} />
              </ToolbarButton>
            ))}
          </View>
        ) : (
          <>
            <View className="flex-row gap-1">
              {SIZES.map(({ size, name, dotClass }) => (
                <ToolbarButton
                  key={size}
                  label={t(`board.sizes.${name}`)}
                  isSelected={size === settings.size}
                  onPress={() => useToolStore.setState({ size })}
                >
                  <View className={`rounded-full bg-white ${dotClass}`} />
                </ToolbarButton>
              ))}
            </View>
            <View className="flex-row">
              {COLORS.map((color) => (
                <ToolbarButton
                  key={color}
                  label={t(`board.colors.${color}`)}
                  isSelected={color === settings.color}
                  onPress={() => selectColor(color)}
                >
                  <ColorSwatch color={color} />
                </ToolbarButton>
              ))}
            </View>
          </>
        )}
      </View>
    </View>
  );
}
