import { type Face, WIDGET_LINK } from "@paper-tape/common/widget/face";
import type { FC } from "react";
import { FlexWidget, TextWidget } from "react-native-android-widget";

import { androidStylesOf } from "../styles/androidStyles";

/** A key's click action is its name. The library draws this without React. */
export const AndroidLayout: FC<Face> = (face) => {
  const { display, rows } = face;
  const styles = androidStylesOf(face);

  return (
    <FlexWidget style={styles.widget}>
      <FlexWidget
        accessibilityLabel={display.label}
        clickAction="OPEN_URI"
        clickActionData={{ uri: WIDGET_LINK }}
        style={styles.display}
      >
        <TextWidget
          text={display.caption}
          maxLines={1}
          allowFontScaling={false}
          style={styles.caption}
        />
        <TextWidget
          text={display.entry}
          maxLines={1}
          allowFontScaling={false}
          style={styles.entry}
        />
      </FlexWidget>
      {rows.map((row, index) => (
        <FlexWidget key={index} style={styles.row}>
          {row.map((keyFace) => (
            <FlexWidget
              key={keyFace.key}
              accessibilityLabel={keyFace.label}
              clickAction={keyFace.key}
              style={styles.key(keyFace)}
            >
              <TextWidget
                text={keyFace.glyph}
                allowFontScaling={false}
                style={styles.glyph(keyFace)}
              />
            </FlexWidget>
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
};
