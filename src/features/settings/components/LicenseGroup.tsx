import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";

interface LicenseGroupProps {
  title: string;
  text: string;
  components: { name: string; notice: string }[];
}

/** The components that share one licence. Its title row expands to the full text. */
export function LicenseGroup({ title, text, components }: LicenseGroupProps) {
  const { t } = useTranslation();
  const color = useAppTheme().colors.onSurfaceVariant;
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <ListGroup>
      <ListRow
        icon="script-text-outline"
        title={title}
        description={t("settings.licenses.fullText")}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text variant="bodySmall" style={styles.section}>
          {text}
        </Text>
      )}
      <View style={styles.section}>
        {components.map(({ name, notice }) => (
          <View key={name} accessible>
            <Text variant="titleSmall">{name}</Text>
            {notice !== "" && (
              <Text variant="bodySmall" style={{ color }}>
                {notice}
              </Text>
            )}
          </View>
        ))}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, padding: spacing.lg },
});
