import type { FC } from "react";
import { ScrollView, View } from "react-native";

import { Header } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { t } from "@/translations/t";

import { Checkout } from "../components/Checkout";
import { FeatureList } from "../components/FeatureList";
import { useProStyles } from "../styles/useProStyles";

export const ProScreen: FC = () => {
  const styles = useProStyles();

  return (
    <Screen>
      <View style={styles.column}>
        <Header title={t("pro.title")} />
        <View style={styles.body}>
          {/* It holds no control, so a keyboard needs it to take focus. */}
          <ScrollView
            tabIndex={0}
            style={styles.scroller}
            contentContainerStyle={styles.scrolled}
          >
            <FeatureList />
          </ScrollView>
          <Checkout />
        </View>
      </View>
    </Screen>
  );
};
