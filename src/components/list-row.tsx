import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from './card';
import { Divider } from './divider';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export const ROW_CLASS = 'min-h-control flex-row items-center gap-3 px-4 py-2.5';

export interface RowLabelProps {
  label: string;
  icon?: IconName;
  description?: string;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function RowLabel({
  label,
  icon,
  description,
  isDestructive,
  disabled,
}: RowLabelProps): ReactNode {
  const enabledColor = isDestructive ? 'error' : 'white';
  const color = disabled ? 'disabled' : enabledColor;
  return (
    <>
      {icon && <Icon name={icon} size={22} color={color} />}
      <View className="flex-1">
        <Text color={color}>{label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowLabelProps {
  value?: string;
  onPress?: () => void;
  hasChevron?: boolean;
  right?: ReactNode;
}

export function ListRow({ value, onPress, hasChevron, right, ...props }: ListRowProps): ReactNode {
  const content = (
    <>
      <RowLabel {...props} />
      {value ? (
        <Text variant="secondary" numberOfLines={1} className="max-w-[55%]">
          {value}
        </Text>
      ) : null}
      {right}
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondary" />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={props.disabled}
      onPress={() => onPress()}
      className={`${ROW_CLASS} active:bg-card`}
    >
      {content}
    </Pressable>
  );
}

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider className="mx-4" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
