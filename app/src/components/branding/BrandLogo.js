import { deriveAccentColours } from '@showlane/domain/accounts/branding';
import clamp from 'lodash/clamp';
import noop from 'lodash/noop';
import { useContext, useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { COLOURS, RADIUS, SPACING } from '../../constants/theme';
import { useAuth } from '../../contexts/AuthContext';
import { SurfaceContext } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';

const PLATE_HEIGHT = 44;
const MAX_ASPECT_RATIO = 3;

/** The logo on a white plate, or the brand's initial on its accent if `branding` has no logo. */
export const BrandLogo = ({ branding }) => {
  const { config } = useAuth();
  const isOnDark = useContext(SurfaceContext) === 'dark';
  const [loadedLogo, setLoadedLogo] = useState(null);
  const uri = branding.logo_id && `${config.apiUrl}/logos/${branding.logo_id}`;

  useEffect(() => {
    if (!uri) return;
    const handleSize = (pixelWidth, pixelHeight) =>
      setLoadedLogo({ uri, aspectRatio: clamp(pixelWidth / pixelHeight, 1, MAX_ASPECT_RATIO) });
    Image.getSize(uri, handleSize, noop);
  }, [uri]);

  const { accent, onAccent, accentOnDark } = deriveAccentColours(branding.accent_colour);
  const hasLogo = Boolean(uri) && loadedLogo?.uri === uri;
  const plateStyle = hasLogo
    ? { width: PLATE_HEIGHT * loadedLogo.aspectRatio, backgroundColor: COLOURS.white }
    : { width: PLATE_HEIGHT, backgroundColor: isOnDark ? accentOnDark : accent };

  return (
    <View accessible role="img" aria-label={branding.name} style={[styles.plate, plateStyle]}>
      {hasLogo ? (
        <Image source={{ uri }} resizeMode="contain" style={styles.image} />
      ) : (
        <AppText
          variant="section"
          colour={isOnDark ? COLOURS.charcoal : onAccent}
          allowFontScaling={false}
        >
          {Array.from(branding.name)[0].toUpperCase()}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  plate: {
    height: PLATE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  image: { width: '90%', height: '90%' },
});
