import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { radii, spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/theme";

interface ListGroupProps {
  children: ReactNode;
}

/** A flat card with a divider between its children. */
export function ListGroup({ children }: ListGroupProps) {
  const { colors } = useAppTheme();

  return (
    <View style={[styles.group, { backgroundColor: colors.surface }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radii.card, overflow: "hidden" },
  divider: { marginHorizontal: spacing.lg },
});
