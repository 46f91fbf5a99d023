import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { SpeciesReference } from '../../../domain/src';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../services';
import { useTheme } from '../../theme';
import { Icon } from '../ui';
import { TYPE_ICONS } from './typeIcons';
import { usePrimaryType } from './usePrimaryType';

/** The two sizes that the server renders, in pixels. */
const SMALL_IMAGE_SIZE = 192;
const LARGE_IMAGE_SIZE = 512;
/** The largest size in dp that the small image covers at 3 pixels per dp. */
const MAX_SMALL_TILE_SIZE = SMALL_IMAGE_SIZE / 3;

interface CreatureArtworkProps {
  species: SpeciesReference;
  size: number;
  isOnHero?: boolean;
}

/** Shows the type emblem until the artwork has loaded, and where there is none. */
export function CreatureArtwork({ species, size, isOnHero }: CreatureArtworkProps) {
  const { apiUrl } = useServices().network;
  const theme = useTheme();
  const type = usePrimaryType(species);
  const isOnline = useIsOnline();
  const imageSize = size > MAX_SMALL_TILE_SIZE ? LARGE_IMAGE_SIZE : SMALL_IMAGE_SIZE;
  const uri = `${apiUrl}/artwork/${species.speciesId}/${species.form}?size=${imageSize}&style=${theme.artworkStyle}`;
  // A list reuses this component for other creatures, so the state names the image that it is for.
  const [loadedUri, setLoadedUri] = useState<string>();
  const isLoaded = loadedUri === uri;
  // Retro artwork has the same dark shades as the hero, so it needs a light backing.
  const hasBacking = isLoaded && isOnHero && theme.artworkStyle === 'retro';
  const backgroundColor = hasBacking ? theme.types[type].tint : undefined;

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, backgroundColor }]}>
      {!isLoaded && (
        <Icon
          icon={TYPE_ICONS[type]}
          size={Math.round(size * 0.55)}
          tintColor={isOnHero ? theme.colors.onHero : theme.types[type].strong}
        />
      )}
      {/* The key makes an image that failed offline load again when the connection returns. */}
      <Image
        key={String(isOnline)}
        source={{ uri }}
        resizeMode="contain"
        fadeDuration={0}
        onLoad={() => setLoadedUri(uri)}
        onError={() => setLoadedUri(undefined)}
        style={[StyleSheet.absoluteFill, !isLoaded && styles.hidden]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  hidden: { opacity: 0 },
});
