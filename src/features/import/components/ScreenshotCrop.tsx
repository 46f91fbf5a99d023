import { useState } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import type { ImageRegion, ImageSize } from '../../../../domain/src';
import { createStyles } from '../../../theme';

/** Leaves room for the answer below the crop. */
const MAX_WINDOW_HEIGHT_SHARE = 0.22;

interface ScreenshotCropProps {
  uri: string;
  imageSize: ImageSize;
  region: ImageRegion;
  label: string;
}

/** Shows `region` by clipping the image, so no crop is written. Hides if the file is gone. */
export function ScreenshotCrop({ uri, imageSize, region, label }: ScreenshotCropProps) {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE;
  const [availableWidth, setAvailableWidth] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return null;
  }

  const scale = Math.min(availableWidth / region.width, maxHeight / region.height);
  const imageStyle = {
    left: -region.left * scale,
    top: -region.top * scale,
    width: imageSize.width * scale,
    height: imageSize.height * scale,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
    >
      <View style={[styles.window, { width: region.width * scale, height: region.height * scale }]}>
        {scale > 0 && (
          <Image
            source={{ uri }}
            onError={() => setHasFailed(true)}
            style={[styles.image, imageStyle]}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, borderWidth }) => ({
  window: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth,
    borderColor: colors.border,
  },
  image: { position: 'absolute' },
}));
