import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, Pressable, ScrollView, View } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { useTabBadges } from '@/lib/tab-badges';

import { Text } from './text';

/** How much of the preceding tab stays visible when the bar scrolls to the selected one. */
const SCROLL_MARGIN = 96;
/** The `px-1` on both sides of a label. */
const COMPACT_PADDING = 8;

/** Tabs that size to their labels and scroll when they do not fit. */
export function PillTabBar({ state, descriptors, navigation }: MaterialTopTabBarProps): ReactNode {
  const t = useTranslation();
  const badges = useTabBadges();
  const scrollRef = useRef<ScrollView>(null);
  const tabOffsetsRef = useRef<number[]>([]);

  const [barWidth, setBarWidth] = useState(Infinity);
  const [labelWidths, setLabelWidths] = useState<Record<string, number>>({});
  const compactWidth = Object.values(labelWidths).reduce(
    (total, labelWidth) => total + labelWidth + COMPACT_PADDING,
    0,
  );
  // Tabs that fit share the spare width; tabs that scroll have none, so they need padding.
  const paddingClass = compactWidth > barWidth ? 'px-3' : 'px-1';

  function storeLabelWidth(routeKey: string, { nativeEvent }: LayoutChangeEvent): void {
    setLabelWidths((widths) => ({ ...widths, [routeKey]: nativeEvent.layout.width }));
  }

  function scrollToTab(index: number): void {
    const offset = tabOffsetsRef.current[index] ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - SCROLL_MARGIN) });
  }

  useEffect(() => scrollToTab(state.index), [state.index]);

  return (
    <View
      className="mx-4 mb-1 mt-1 overflow-hidden rounded-control bg-well"
      onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View role="tablist" className="grow flex-row px-1">
          {state.routes.map((route, index) => {
            const label = descriptors[route.key].options.title ?? route.name;
            const isSelected = index === state.index;
            const hasBadge = badges[route.name] === true;
            return (
              <Pressable
                key={route.key}
                role="tab"
                aria-selected={isSelected}
                aria-label={hasBadge ? t('common.unreadTab', { label }) : label}
                onLayout={(event) => {
                  tabOffsetsRef.current[index] = event.nativeEvent.layout.x;
                  // A link or a change of language can select a tab before it is measured.
                  if (isSelected) scrollToTab(index);
                }}
                onPress={() => navigation.navigate(route.name)}
                className="min-h-[46px] grow py-1 active:opacity-70"
              >
                <View
                  className={`grow items-center justify-center rounded-[10px] ${paddingClass} ${isSelected ? 'bg-control' : 'bg-transparent'}`}
                >
                  <Text
                    variant="secondary"
                    weight="medium"
                    color={isSelected ? 'accent' : 'white'}
                    className="tracking-[-0.3px]"
                    onLayout={(event) => storeLabelWidth(route.key, event)}
                  >
                    {label}
                  </Text>
                  {hasBadge && (
                    <View className="absolute right-0.5 top-1.5 h-[7px] w-[7px] rounded-full bg-indicator" />
                  )}
                </View>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
