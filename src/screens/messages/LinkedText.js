import { Text as NativeText, StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { splitLinks } from '../../domain/messages/splitLinks';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';

function Link({ url }) {
  const { run: openUrl } = useAsyncAction(useAdapters().browser.openUrl);
  return (
    <NativeText role="link" onPress={() => openUrl(url)} style={styles.link}>
      {url}
    </NativeText>
  );
}

function renderLinks(text) {
  const segments = splitLinks(text);
  if (!segments.some(({ isLink }) => isLink)) return text;
  return segments.map((segment, index) =>
    segment.isLink ? <Link key={index} url={segment.text} /> : segment.text,
  );
}

/** Selectable text that a member wrote, whose URLs open in the browser. */
export function LinkedText({ text, areLinksEnabled = true, ...textProps }) {
  return (
    <Text selectable {...textProps}>
      {areLinksEnabled ? renderLinks(text) : text}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
