import { useNavigation } from "@react-navigation/native";
import type { FC, ReactNode } from "react";
import { Pressable, Text, View } from "react-native";

import { t } from "@/translations/t";

import { IconAction } from "./IconAction";
import { useScreenStyles } from "./styles/useScreenStyles";

type HeaderProps = {
  title: string;
  isFirstScreen?: boolean;
  titleAction?: { label: string; testID: string; onPress: () => void };
  /** Icon actions, at the right. */
  children?: ReactNode;
};

export const Header: FC<HeaderProps> = ({
  title,
  isFirstScreen = false,
  titleAction,
  children,
}) => {
  const styles = useScreenStyles();
  const navigation = useNavigation();

  const heading = (
    <Text
      role="heading"
      numberOfLines={1}
      maxFontSizeMultiplier={1.5}
      style={styles.title}
    >
      {title}
    </Text>
  );

  return (
    <View style={styles.header}>
      {!isFirstScreen && (
        <IconAction
          icon="arrow-left"
          label={t("general.back")}
          onPress={navigation.goBack}
          testID="back"
        />
      )}
      {titleAction ? (
        <Pressable
          role="button"
          aria-label={titleAction.label}
          onPress={titleAction.onPress}
          style={({ pressed }) => [styles.titleSlot, pressed && styles.pressed]}
          testID={titleAction.testID}
        >
          {heading}
        </Pressable>
      ) : (
        <View
          style={[styles.titleSlot, isFirstScreen && styles.firstTitleSlot]}
        >
          {heading}
        </View>
      )}
      <View style={styles.headerActions}>{children}</View>
    </View>
  );
};
