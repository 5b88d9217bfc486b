import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { LIGHT_COLORS, RADIUS } from '../../theme/tokens';

/** A monogram, which the logo covers once it has loaded. */
export function CompanyLogo({ name, logoUrl }) {
  const [loadedUrl, setLoadedUrl] = useState(null);
  return (
    <View aria-hidden style={styles.tile}>
      <Avatar name={name} style={styles.monogram} />
      {Boolean(logoUrl) && (
        <Image
          source={logoUrl}
          alt=""
          contentFit="contain"
          onLoad={() => setLoadedUrl(logoUrl)}
          style={[StyleSheet.absoluteFill, loadedUrl === logoUrl ? styles.logo : styles.hidden]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.field, overflow: 'hidden' },
  monogram: { borderRadius: 0 },
  // Logos are drawn for white pages.
  logo: { backgroundColor: LIGHT_COLORS.surface },
  hidden: { opacity: 0 },
});
