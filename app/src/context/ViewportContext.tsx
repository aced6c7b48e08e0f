import { createContext, type FC, type ReactNode, use, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import {
  type EdgeInsets,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

const TABLET_SHORT_SIDE = 600;

export type Viewport = {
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

const ViewportContext = createContext<Viewport | null>(null);

export const useViewport = (): Viewport => {
  const viewport = use(ViewportContext);
  if (!viewport) throw new Error("ViewportProvider is missing");
  return viewport;
};

type ViewportProviderProps = { children: ReactNode };

export const ViewportProvider: FC<ViewportProviderProps> = ({ children }) => {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const viewport = useMemo((): Viewport => {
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

  return <ViewportContext value={viewport}>{children}</ViewportContext>;
};
