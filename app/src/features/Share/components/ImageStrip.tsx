import { type FC, useState } from "react";
import { Image, ScrollView, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { ActionButton } from "@/components/ActionButton";
import { t } from "@/translations/t";

import type { ReceiptImage } from "../hooks/useReceiptImages";
import { sendFile } from "../services/exports";
import { placeText } from "../services/wording";
import { useShareStyles } from "../styles/useShareStyles";

/** Less than all of the strip, so that the next image shows at its edge. */
const CARD_SHARE = 0.88;

type ImagePreviewProps = { image: ReceiptImage | undefined };

export const ImagePreview: FC<ImagePreviewProps> = ({ image }) => {
  const styles = useShareStyles();

  if (!image) {
    return (
      <View style={[styles.preview, styles.blankPreview]}>
        <ActivityIndicator aria-label={t("general.loading")} />
      </View>
    );
  }
  const { file, aspectRatio } = image;
  return (
    <ScrollView nestedScrollEnabled tabIndex={0} style={styles.preview}>
      <Image
        accessible
        accessibilityLabel={t("share.image.preview", { title: file.name })}
        source={{ uri: file.uri }}
        style={{ aspectRatio }}
        testID="image-preview"
      />
    </ScrollView>
  );
};

type ImageStripProps = { images: ReceiptImage[]; total: number };

/** Several images side by side. The share sheet takes one file at a time. */
export const ImageStrip: FC<ImageStripProps> = ({ images, total }) => {
  const styles = useShareStyles();
  const [width, setWidth] = useState(0);
  const [inView, setInView] = useState(0);

  const renderCard = (image: ReceiptImage, index: number) => (
    <View key={index} style={[styles.imageCard, { width }]}>
      {/* A decoded image takes over 20 MB, so only those nearby are shown. */}
      {Math.abs(index - inView) <= 1 && <ImagePreview image={image} />}
      <View style={styles.grow} />
      <ActionButton
        mode="contained"
        icon="share-variant"
        onPress={() => sendFile(image.file)}
        testID={`image-share-${index + 1}`}
      >
        {t("share.image.shareOne", { place: placeText(index, total) })}
      </ActionButton>
    </View>
  );

  return (
    <ScrollView
      horizontal
      snapToInterval={width}
      decelerationRate="fast"
      scrollEventThrottle={50}
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width * CARD_SHARE)
      }
      onScroll={({ nativeEvent }) =>
        setInView(Math.round(nativeEvent.contentOffset.x / width))
      }
    >
      {images.map(renderCard)}
    </ScrollView>
  );
};
