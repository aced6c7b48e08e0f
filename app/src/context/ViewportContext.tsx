import { createContext, type FC, type ReactNode, use, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import {
  type EdgeInsets,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

const TABLET_SHORT_SIDE = 600;

export type Layout = {
  width: number;
  height: number;
  isLandscape: boolean;
  /** By the shorter side, so that a phone on its side is still a phone. */
  isTablet: boolean;
  fontScale: number;
  insets: EdgeInsets;
  /** A phone's size, stepped up on a tablet. */
  scaled: (size: number) => number;
};

const LayoutContext = createContext<Layout | null>(null);

export const useLayout = (): Layout => {
  const layout = use(LayoutContext);
  if (!layout) throw new Error("LayoutProvider is missing");
  return layout;
};

type LayoutProviderProps = { children: ReactNode };

export const LayoutProvider: FC<LayoutProviderProps> = ({ children }) => {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const layout = useMemo((): Layout => {
    const isTablet = Math.min(width, height) >= TABLET_SHORT_SIDE;
    return {
      width,
      height,
      isLandscape: width > height,
      isTablet,
      fontScale,
      insets,
      scaled: (size) => (isTablet ? Math.round(size * 1.2) : size),
    };
  }, [width, height, fontScale, insets]);

  return <LayoutContext value={layout}>{children}</LayoutContext>;
};
