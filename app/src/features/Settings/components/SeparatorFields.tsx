import {
  type NumberFormat,
  numberFormatSchema,
} from "@paper-tape/common/format/numberFormat";
import { type FC, useState } from "react";
import { View } from "react-native";
import { Text, TextInput } from "react-native-paper";

import { announce } from "@/device/announce";
import { t } from "@/translations/t";

import { useSettingsStyles } from "../styles/useSettingsStyles";

const FIELDS = ["decimalSep", "groupSep"] as const;

type Separators = Pick<NumberFormat, (typeof FIELDS)[number]>;

type SeparatorFieldsProps = {
  format: NumberFormat;
  onChange: (separators: Separators) => void;
};

/** A refused pair stays in the fields, so that the two can be swapped in turn. */
export const SeparatorFields: FC<SeparatorFieldsProps> = ({
  format,
  onChange,
}) => {
  const styles = useSettingsStyles();
  const [refused, setRefused] = useState<{
    typed: Separators;
    field: unknown;
    reason: string;
  }>();

  const { decimalSep, groupSep } = refused?.typed ?? format;
  const shown = { decimalSep, groupSep };

  const handleType = (typed: Separators): void => {
    const issue = numberFormatSchema.safeParse({ ...format, ...typed }).error
      ?.issues[0];
    setRefused(issue && { typed, field: issue.path[0], reason: issue.message });
    if (issue) announce(issue.message);
    else onChange(typed);
  };

  return (
    <View style={styles.field}>
      <View style={styles.inputs}>
        {FIELDS.map((field) => (
          <TextInput
            key={field}
            mode="outlined"
            label={t(`settings.format.${field}`)}
            aria-label={t(`settings.format.${field}`)}
            value={shown[field]}
            error={refused?.field === field}
            maxLength={1}
            selectTextOnFocus
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={(text) => handleType({ ...shown, [field]: text })}
            style={styles.input}
            contentStyle={styles.separator}
            testID={`format-${field}`}
          />
        ))}
      </View>
      <Text
        variant="bodySmall"
        style={refused ? styles.refusal : styles.muted}
        testID="format-note"
      >
        {refused?.reason ?? t("settings.format.separatorHint")}
      </Text>
    </View>
  );
};
