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

const SEPARATORS = ["decimalSep", "groupSep"] as const;
/** Enough for any currency, and short enough to leave room for the figures. */
const SYMBOL_LENGTH = 8;

type Typed = Pick<NumberFormat, "decimalSep" | "groupSep" | "symbol">;

type FormatFieldsProps = {
  format: NumberFormat;
  onChange: (typed: Typed) => void;
};

/** Refused text stays in the fields, so that the separators can be swapped in turn. */
export const FormatFields: FC<FormatFieldsProps> = ({ format, onChange }) => {
  const styles = useSettingsStyles();
  const [refused, setRefused] = useState<{
    typed: Typed;
    field: unknown;
    reason: string;
  }>();

  const { decimalSep, groupSep, symbol } = refused?.typed ?? format;
  const shown = { decimalSep, groupSep, symbol };

  const handleType = (typed: Typed): void => {
    const issue = numberFormatSchema.safeParse({ ...format, ...typed }).error
      ?.issues[0];
    setRefused(issue && { typed, field: issue.path[0], reason: issue.message });
    if (issue) announce(issue.message);
    else onChange(typed);
  };

  const renderField = (field: keyof Typed) => {
    const isSymbol = field === "symbol";
    return (
      <TextInput
        key={field}
        mode="outlined"
        label={t(`settings.format.${field}`)}
        aria-label={t(`settings.format.${field}`)}
        value={shown[field]}
        error={refused?.field === field}
        maxLength={isSymbol ? SYMBOL_LENGTH : 1}
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={(text) => handleType({ ...shown, [field]: text })}
        style={isSymbol ? styles.wideInput : styles.input}
        contentStyle={!isSymbol && styles.separator}
        testID={`format-${field}`}
      />
    );
  };

  return (
    <View style={styles.field}>
      <View style={styles.inputs}>{SEPARATORS.map(renderField)}</View>
      <Text
        variant="bodySmall"
        style={refused ? styles.refusal : styles.muted}
        testID="format-note"
      >
        {refused?.reason ?? t("settings.format.separatorHint")}
      </Text>
      {renderField("symbol")}
    </View>
  );
};
