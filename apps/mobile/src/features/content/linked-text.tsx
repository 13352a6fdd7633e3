import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/text';
import { useOpenLink } from './use-open-link';

/** Captures a web address without the punctuation that ends its sentence. */
const URL_PATTERN = /(https?:\/\/\S*[^\s.,;:!?)'"’”])/;

/** A member's text, in which web addresses can be tapped. */
export function LinkedText({ text }: { text: string }): ReactNode {
  const openLink = useOpenLink();

  function renderPart(part: string, index: number): ReactNode {
    if (!URL_PATTERN.test(part)) return part;
    return (
      <Text key={index} role="link" color="accent" style={styles.link} onPress={() => openLink(part)}>
        {part}
      </Text>
    );
  }

  return text ? <Text selectable>{text.split(URL_PATTERN).map(renderPart)}</Text> : null;
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
