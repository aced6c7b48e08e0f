import type { FC } from "react";
import { Text } from "react-native-paper";

import { useShareStyles } from "../styles/useShareStyles";

type ProblemProps = { text: string };

export const Problem: FC<ProblemProps> = ({ text }) => (
  <Text
    role="alert"
    aria-live="assertive"
    variant="bodyLarge"
    style={useShareStyles().problem}
  >
    {text}
  </Text>
);
