import { memo, useCallback, useEffect, useRef, useState } from "react";
import {
  type AccessibilityActionEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from "react-native";

import { useLatestCallback } from "../../../../hooks/useLatestCallback";
import { fontFamilies } from "../../../../theme/fonts";
import { useAppTheme } from "../../../../theme/theme";

export const WHEEL_ITEM_HEIGHT = 56;
export const WHEEL_HEIGHT = 184;

interface WheelItemProps {
  text: string;
  index: number;
  fontSize: number;
  color: string;
  onPress(index: number): void;
}

const WheelItem = memo(
  ({ text, index, fontSize, color, onPress }: WheelItemProps) => (
    <Text
      allowFontScaling={false}
      suppressHighlighting
      style={[styles.item, { color, fontSize }]}
      onPress={() => onPress(index)}
    >
      {text}
    </Text>
  ),
);

interface WheelColumnProps {
  label: string;
  items: readonly string[];
  selectedIndex: number;
  fontSize?: number;
  /** Also stops a momentum scroll on the selected item. */
  isDisabled: boolean;
  onSelect(index: number): void;
}

/** A snapping list whose centre item is selected. A tap or a screen reader also selects. */
export function WheelColumn({
  label,
  items,
  selectedIndex,
  fontSize = 44,
  isDisabled,
  onSelect,
}: WheelColumnProps) {
  const { colors } = useAppTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const centeredIndexRef = useRef(selectedIndex);
  const [initialOffset] = useState({
    x: 0,
    y: selectedIndex * WHEEL_ITEM_HEIGHT,
  });

  const centerItem = useCallback((index: number) => {
    centeredIndexRef.current = index;
    // An animated scroll would select each item that it passes.
    scrollViewRef.current?.scrollTo({
      y: index * WHEEL_ITEM_HEIGHT,
      animated: false,
    });
  }, []);

  useEffect(() => {
    if (isDisabled) {
      centerItem(selectedIndex);
    }
  }, [centerItem, isDisabled, selectedIndex]);

  const selectItem = useLatestCallback((index: number) => {
    centerItem(index);
    onSelect(index);
  });

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    const nearestIndex = Math.round(
      nativeEvent.contentOffset.y / WHEEL_ITEM_HEIGHT,
    );
    const index = Math.min(Math.max(nearestIndex, 0), items.length - 1);
    if (!isDisabled && index !== centeredIndexRef.current) {
      centeredIndexRef.current = index;
      onSelect(index);
    }
  }

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === "increment" ? 1 : -1;
    selectItem((selectedIndex + step + items.length) % items.length);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={items[selectedIndex]}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      style={styles.column}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <ScrollView
        ref={scrollViewRef}
        importantForAccessibility="no-hide-descendants"
        contentOffset={initialOffset}
        nestedScrollEnabled
        scrollEnabled={!isDisabled}
        scrollsToTop={false}
        showsVerticalScrollIndicator={false}
        snapToInterval={WHEEL_ITEM_HEIGHT}
        scrollEventThrottle={16}
        contentContainerStyle={styles.items}
        onContentSizeChange={() => centerItem(selectedIndex)}
        onScroll={handleScroll}
      >
        {items.map((text, index) => (
          <WheelItem
            key={text}
            text={text}
            index={index}
            fontSize={fontSize}
            color={index === selectedIndex ? colors.onSurface : colors.outline}
            onPress={selectItem}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: 84, height: WHEEL_HEIGHT },
  items: { paddingVertical: (WHEEL_HEIGHT - WHEEL_ITEM_HEIGHT) / 2 },
  item: {
    height: WHEEL_ITEM_HEIGHT,
    lineHeight: WHEEL_ITEM_HEIGHT,
    textAlign: "center",
    fontFamily: fontFamilies.semiBold,
    fontVariant: ["tabular-nums"],
  },
});
